import type { Merchant } from '@field-agent/contract';
import { useApi } from '../../api/queries.ts';

export function useMerchants(): Merchant[] {
  return useApi('GET /office/merchants', {}, ['places']).data?.merchants ?? [];
}
