import { SECOND } from '@field-agent/domain';
import type { FastifyInstance } from 'fastify';
import { startNightlyBackups } from './backups/nightly.ts';
import type { Config } from './config.ts';
import { startDispatching } from './dispatch/rounds.ts';
import { createApp } from './http/app.ts';
import { startJobs } from './jobs/runner.ts';
import { errorCode, errorMessage, OperatorError } from './operator-error.ts';
import { startRetention } from './privacy/retention.ts';
import { openServices, type Services, type Surroundings } from './services.ts';

/** At a stop, a slower request is cut off. Its phone sends it again. */
const TIME_TO_FINISH = 5 * SECOND;

export type Server = { url: string; services: Services; stop(): Promise<void> };

export async function startServer(config: Config, surroundings: Partial<Surroundings> = {}): Promise<Server> {
  let url = '';
  const services = await openServices(config, { publicUrl: () => config.publicUrl ?? url, ...surroundings });
  const app = await createApp(services);
  if (config.metricsKey) (await import('./operations/metrics.ts')).serveMetrics(app, services, config.metricsKey);
  try {
    url = await listen(app, config);
  } catch (error) {
    await services.close();
    throw error;
  }
  const loops = [
    startJobs(services),
    startDispatching(services),
    startRetention(services),
    startNightlyBackups(services),
  ];

  async function stop(): Promise<void> {
    await finishRequests(app);
    await Promise.all(loops.map((loop) => loop.stop()));
    await services.close();
    services.log.info('Server stopped');
  }

  let stopping: Promise<void> | undefined;
  return { url, services, stop: () => (stopping ??= stop()) };
}

async function finishRequests(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at first. A proxy would keep the others for over a minute.
  const sweeping = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), TIME_TO_FINISH);
  await app.close();
  clearInterval(sweeping);
  clearTimeout(deadline);
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<string> {
  try {
    // After a restart, a whole fleet connects in the same second.
    return await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    throw new OperatorError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what uses it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${errorMessage(error)}). Check HOST and PORT.`,
    );
  }
}
