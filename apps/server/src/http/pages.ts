import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import fastifySwagger, { type StaticDocumentSpec } from '@fastify/swagger';
import fastifySwaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config.ts';
import { notFound } from '../refusal.ts';
import { describeApi } from './openapi.ts';

const BUILDS = { '/app': '../../../mobile/dist', '/console': '../../../console/dist' };

/** All that a browser opens: the app, the console and the API reference. */
export async function pages(scope: FastifyInstance, { config }: { config: Config }): Promise<void> {
  const mapOrigin = new URL(config.mapStyleUrl).origin;
  await scope.register(fastifyHelmet, {
    contentSecurityPolicy: {
      directives: {
        // A map's style may name tiles and fonts on other hosts.
        'connect-src': ["'self'", 'blob:', 'data:', 'https:', mapOrigin],
        'img-src': ["'self'", 'blob:', 'data:'],
        'worker-src': ["'self'", 'blob:'],
        // It would break a first try over plain HTTP.
        'upgrade-insecure-requests': null,
      },
    },
  });

  const document = describeApi() as StaticDocumentSpec['document'];
  await scope.register(fastifySwagger, { mode: 'static', specification: { document } });
  await scope.register(fastifySwaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Field Agent Delivery API' },
    uiConfig: { layout: 'BaseLayout' },
  });
  scope.get('/openapi.json', () => document);
  scope.get('/', (_, reply) => reply.redirect('/console/'));

  for (const [prefix, folder] of Object.entries(BUILDS)) {
    await scope.register(singlePageApp, { prefix, root: fileURLToPath(new URL(folder, import.meta.url)) });
  }
}

async function singlePageApp(scope: FastifyInstance, { root }: { root: string }): Promise<void> {
  await scope.register(fastifyStatic, { root, suppressWarning: true });
  scope.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (request.method !== 'GET' || extname(path)) throw notFound('file');
    return reply.sendFile('index.html');
  });
}
