import fastifyMultipart from '@fastify/multipart';
import { MINUTE } from '@field-agent/domain';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { accountRoutes } from '../accounts/routes.ts';
import { agentRoutes } from '../agents/routes.ts';
import { boardRoutes } from '../board/routes.ts';
import { cashRoutes } from '../cash/routes.ts';
import { chatRoutes } from '../chat/routes.ts';
import { dispatchRoutes } from '../dispatch/routes.ts';
import { importRoutes } from '../imports/routes.ts';
import { messageRoutes } from '../messages/routes.ts';
import { operationRoutes } from '../operations/routes.ts';
import { payRoutes } from '../pay/routes.ts';
import { placeRoutes } from '../places/routes.ts';
import { privacyRoutes } from '../privacy/routes.ts';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { settingsRoutes } from '../settings/routes.ts';
import { staffRoutes } from '../staff/routes.ts';
import { syncRoutes } from '../sync/routes.ts';
import { serveSockets } from '../sync/sockets.ts';
import { officeTaskRoutes } from '../tasks/office/routes.ts';
import { taskRoutes } from '../tasks/routes.ts';
import { teamRoutes } from '../teams/routes.ts';
import { trackingRoutes } from '../tracking/routes.ts';
import { uploadRoutes } from '../uploads/routes.ts';
import { webhookRoutes } from '../webhooks/routes.ts';
import { pages } from './pages.ts';
import { sendProblem } from './problems.ts';
import { createRouter } from './router.ts';
import { createValidatorCompiler } from './validation.ts';

const SUBJECTS = [
  accountRoutes,
  agentRoutes,
  boardRoutes,
  cashRoutes,
  chatRoutes,
  dispatchRoutes,
  importRoutes,
  messageRoutes,
  officeTaskRoutes,
  operationRoutes,
  payRoutes,
  placeRoutes,
  privacyRoutes,
  settingsRoutes,
  staffRoutes,
  syncRoutes,
  taskRoutes,
  teamRoutes,
  trackingRoutes,
  uploadRoutes,
  webhookRoutes,
];

export async function createApp(services: Services): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Fastify's own lines hold the whole URL, and some URLs hold a token.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendProblem,
    // Above every schema's own limit, whose refusal names the field.
    routerOptions: { maxParamLength: 1000 },
    trustProxy: services.config.trustedProxies,
    // Long enough for photos over a very slow link.
    requestTimeout: 30 * MINUTE,
  });
  app.setValidatorCompiler(createValidatorCompiler());
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(notFound('endpoint'), request, reply));
  acceptEmptyJson(app);
  if (services.log.isLevelEnabled('debug')) logRequests(app);

  await app.register(fastifyMultipart);
  await serveSockets(app, services);
  await app.register(pages, { config: services.config });
  const route = createRouter(app, services);
  for (const addRoutes of SUBJECTS) addRoutes(route, services);
  return app;
}

/** Many clients label every POST as JSON, also one with nothing to say. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    void parse(request, text || '{}', done);
  });
}

function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'Request answered');
  });
}
