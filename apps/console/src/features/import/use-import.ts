import type { ImportOptions, ReplyOf } from '@field-agent/contract';
import { HOUR, MINUTE } from '@field-agent/domain';
import { randomId, useDebouncedValue } from '@mantine/hooks';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { type ApiError, call } from '../../api/client.ts';

export type ImportReply = ReplyOf<'POST /office/imports'>;

export type Preview = { reply?: ImportReply; error: ApiError | null; isCurrent: boolean; retry(): void };

function asForm(file: File): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}

/** The last reading stays in view while the next one loads, and when a change of options is refused. */
export function usePreview(file: File, options: ImportOptions): Preview {
  const [fileKey] = useState(randomId);
  const asked = JSON.stringify(options);
  const [settled] = useDebouncedValue(asked, 350);
  const { data, error, isSuccess, refetch } = useQuery<ImportReply, ApiError>({
    queryKey: [fileKey, settled],
    queryFn() {
      const query = JSON.parse(settled) as ImportOptions;
      return call('POST /office/imports/preview', { query, body: asForm(file), timeout: 10 * MINUTE });
    },
    gcTime: 0,
  });
  const [reply, setReply] = useState(data);
  if (data && data !== reply) setReply(data);
  return { reply, error, isCurrent: isSuccess && settled === asked, retry: () => void refetch() };
}

export function useImport(file: File): {
  run: UseMutationResult<ImportReply, ApiError, ImportOptions>;
  progress: { done: number; total: number } | undefined;
} {
  const [progressId] = useState(randomId);
  const run = useMutation<ImportReply, ApiError, ImportOptions>({
    mutationFn: (options) =>
      call('POST /office/imports', {
        query: { ...options, progressId, limit: 1 },
        body: asForm(file),
        timeout: 6 * HOUR,
      }),
  });
  const { data } = useQuery({
    queryKey: [progressId],
    queryFn: () => call('GET /office/imports/{id}/progress', { params: { id: progressId } }),
    enabled: run.isPending,
    refetchInterval: 300,
  });
  // The server forgets an import's progress just before it answers.
  const [progress, setProgress] = useState(data);
  if (data?.total && data !== progress) setProgress(data);
  return { run, progress };
}
