import { promisify } from 'node:util';
import { SECOND } from '@field-agent/domain';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { hashToken } from '../accounts/secrets.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';

type MetricsNeeds = Needs<'db' | 'settings' | 'clock'>;
type Reading = { help: string; read(): Promise<{ value: number | null } | undefined> };

/** `GET /metrics`, for Prometheus. Its key opens nothing else. */
export function serveMetrics(app: FastifyInstance, needs: MetricsNeeds, key: string): void {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'field_agent_request_seconds',
    help: 'Time to answer a request.',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [register],
  });
  app.addHook('onResponse', ({ method, routeOptions: { url } }, { statusCode, elapsedTime }, done) => {
    // The route's pattern, since an address may hold a token.
    requests.observe({ route: url ? `${method} ${url}` : 'unknown', status: statusCode }, elapsedTime / SECOND);
    done();
  });

  for (const [name, { help, read }] of Object.entries(readings(app, needs))) {
    const gauge: Gauge = new Gauge({
      name: `field_agent_${name}`,
      help,
      registers: [register],
      // The other figures matter most while the database is down.
      collect: async () => gauge.set((await read().catch(() => ({ value: Number.NaN })))?.value ?? 0),
    });
  }

  app.get('/metrics', async (request, reply) => {
    const given = request.headers.authorization?.replace(/^bearer +/i, '') ?? '';
    if (hashToken(given) !== hashToken(key)) throw new Refusal('unauthenticated', 'Send METRICS_KEY as a bearer token');
    return reply.type(register.contentType).send(await register.metrics());
  });
}

function readings({ server }: FastifyInstance, { db, settings, clock }: MetricsNeeds): Record<string, Reading> {
  const { query } = db;
  const count = query.fn.countAll<number>().as('value');
  const openTasks = query.selectFrom('tasks').select(count).where('endedAt', 'is', null);
  return {
    connections: {
      help: 'Open connections to this node, sockets included.',
      read: async () => ({ value: await promisify(server.getConnections.bind(server))() }),
    },
    open_tasks: { help: 'Tasks that have not ended.', read: () => openTasks.executeTakeFirst() },
    unassigned_tasks: {
      help: 'Open tasks that no agent has.',
      read: () => openTasks.where('agentId', 'is', null).executeTakeFirst(),
    },
    due_jobs: {
      help: 'Messages and timers that are due and not begun.',
      read: () => query.selectFrom('jobs').select(count).where('runAt', '<=', clock()).executeTakeFirst(),
    },
    last_backup_timestamp_seconds: {
      help: 'When the last good backup began, or 0.',
      read: () =>
        query
          .selectFrom('backups')
          .select((eb) => eb(eb.fn.max('at'), '/', SECOND).as('value'))
          .where('failure', 'is', null)
          .executeTakeFirst(),
    },
    paused: {
      help: '1 while offers and messages are paused after a restore.',
      read: async () => ({ value: Number(settings.isPaused) }),
    },
  };
}
