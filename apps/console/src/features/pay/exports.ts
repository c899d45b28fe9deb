import type { Payday } from '@field-agent/contract';
import { call } from '../../api/client.ts';
import { download } from '../../api/download.ts';

const LARGEST_PAYDAY_TAKES = 120_000;

export function exportPayday({ id, lastDay }: Payday, rows: 'totals' | 'lines'): void {
  download(
    `pay-${rows}-${lastDay}.csv`,
    call('GET /office/paydays/{id}/export', { params: { id }, query: { rows }, timeout: LARGEST_PAYDAY_TAKES }),
  );
}
