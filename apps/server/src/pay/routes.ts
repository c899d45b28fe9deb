import { listCashHolders } from '../cash/queries.ts';
import type { Router } from '../http/router.ts';
import { offerAsCsv } from '../imports/csv-export.ts';
import type { Services } from '../services.ts';
import { earningsOfAgent, earningsOfFleet, payLinesOfAgent } from './earnings.ts';
import { linesCsv, totalsCsv } from './export.ts';
import { addAdjustment } from './lines.ts';
import { closePayday, getPayday, listPaydays, markPaid, unclaimedEarnings } from './paydays.ts';
import { dismissEvidence, listUnpaidTrips, listUnsettledEvidence, payAnyway } from './unpaid-work.ts';

export function payRoutes(route: Router, services: Services): void {
  const { db } = services;
  route('GET /office/earnings', async ({ query }) => ({ agents: await earningsOfFleet(db, query) }));
  route('GET /office/agents/{id}/earnings', async ({ params, query }) => ({
    totals: await earningsOfAgent(db, params.id, query),
  }));
  route('GET /office/agents/{id}/pay-lines', async ({ params, query }) => ({
    payLines: await payLinesOfAgent(db, params.id, query),
  }));
  route('POST /office/agents/{id}/adjustments', ({ params, body }) => addAdjustment(services, params.id, body));

  route('GET /office/late-evidence', () => listUnsettledEvidence(db));
  route('POST /office/tasks/{id}/pay-anyway', ({ params, body }) =>
    payAnyway(services, { ...body, taskId: params.id }),
  );
  route('POST /office/tasks/{id}/dismiss-evidence', ({ params, body }) =>
    dismissEvidence(services, { ...body, taskId: params.id }),
  );

  route('GET /office/paydays/next', async ({ query }) => ({
    agents: await unclaimedEarnings(db, query.lastDay),
    cashHeld: await listCashHolders(db),
    unpaidTrips: await listUnpaidTrips(db, query.lastDay),
  }));
  route('POST /office/paydays', ({ body }) => closePayday(services, body.lastDay));
  route('GET /office/paydays', () => listPaydays(db));
  route('GET /office/paydays/{id}', ({ params }) => getPayday(db, params.id));
  route('GET /office/paydays/{id}/export', async ({ params, query: { rows = 'totals' }, reply }) => {
    const payday = await getPayday(db, params.id);
    offerAsCsv(reply, `pay-${rows}-${payday.lastDay}.csv`);
    return rows === 'lines' ? linesCsv(db, payday) : totalsCsv(payday);
  });
  route('POST /office/paydays/{id}/paid', ({ params, body }) => markPaid(services, params.id, body));
}
