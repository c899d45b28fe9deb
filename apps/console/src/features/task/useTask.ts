import type { OfficeTask } from '@field-agent/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { call } from '../../api/client.ts';

export function taskQuery(id: string): UseQueryOptions<OfficeTask> {
  return {
    queryKey: ['task', id],
    queryFn: () => call('GET /office/tasks/{id}', { params: { id } }),
    meta: { topics: [`tasks:${id}`] },
  };
}

export function useTask(id: string): UseQueryResult<OfficeTask> {
  return useQuery(taskQuery(id));
}
