import type { OfficeTopic, ReplyOf, RequestOf, Route } from '@field-agent/contract';
import type { CallOptions } from '@field-agent/contract/client';
import { notifications } from '@mantine/notifications';
import { QueryClient, useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ApiError, call } from './client.ts';

/** Any row of a topic (`tasks`), or one (`tasks:ID`). */
export type Topic = OfficeTopic | `${OfficeTopic}:${string}`;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

// The socket says when something is stale.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** Reads an endpoint, and again whenever one of `topics` changes. */
export function useApi<R extends Route>(
  route: R,
  request: RequestOf<R> & CallOptions,
  topics: Topic[],
): UseQueryResult<ReplyOf<R>, ApiError> {
  return useQuery({ queryKey: [route, request], queryFn: () => call(route, request), meta: { topics } });
}

type Form = { getValues(): object; setFieldError(field: string, message: string): void };

/** Writes to an endpoint. A refusal shows beside the `form`'s field that it names, or else as a notification. */
export function useWrite<R extends Route>(
  route: R,
  { form, onSuccess }: { form?: Form; onSuccess?: (reply: ReplyOf<R>) => void } = {},
): UseMutationResult<ReplyOf<R>, ApiError, RequestOf<R> & CallOptions> {
  return useMutation({
    mutationFn: (request) => call(route, request),
    onSuccess,
    onError({ message, problem }) {
      const own = problem?.fields?.filter(({ field }) => form && (field.split('.')[0] ?? '') in form.getValues()) ?? [];
      for (const fault of own) form?.setFieldError(fault.field, `This ${fault.message}`);
      if (own.length === 0) notifications.show({ color: 'red', message });
    },
  });
}
