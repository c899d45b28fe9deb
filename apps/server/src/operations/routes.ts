import type { Router } from '../http/router.ts';

export function operationRoutes(route: Router): void {
  route('GET /health', () => ({ status: 'ok' as const }));
}
