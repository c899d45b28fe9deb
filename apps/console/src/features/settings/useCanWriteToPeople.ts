import { useApi } from '../../api/queries.ts';

/** Whether mail or SMS is set up and not failing. Nothing until that is known. */
export function useCanWriteToPeople(): boolean | undefined {
  return useApi('GET /office/channels', {}, ['messages'])
    .data?.channels.filter(({ channel }) => channel === 'mail' || channel === 'sms')
    .some(({ state }) => state === 'working' || state === 'untried');
}
