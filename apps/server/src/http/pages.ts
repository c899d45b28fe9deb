import { extname, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic, { type FastifyStaticOptions } from '@fastify/static';
import fastifySwagger, { type StaticDocumentSpec } from '@fastify/swagger';
import fastifySwaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config.ts';
import { notFound } from '../refusal.ts';
import { describeApi } from './openapi.ts';

/** `hashed` matches the files whose names change with their content. */
type Build = { root: string; hashed: RegExp };

// The installed package's bundle lies as deep as this file, so these paths hold there too.
const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const APP: Build = { root: folder('../../../mobile/dist'), hashed: /[.-][0-9a-f]{32}[.@]/ };
const CONSOLE: Build = { root: folder('../../../console/dist'), hashed: /^assets\b/ };

/** All that a browser opens: the app, the console, the public pages and the API reference. */
export async function pages(scope: FastifyInstance, { config }: { config: Config }): Promise<void> {
  const mapOrigin = new URL(config.mapStyleUrl).origin;
  await scope.register(fastifyHelmet, {
    contentSecurityPolicy: {
      directives: {
        // A map's style may name tiles and fonts on other hosts.
        'connect-src': ["'self'", 'blob:', 'data:', 'https:', mapOrigin],
        'img-src': ["'self'", 'blob:', 'data:'],
        // The web app's QR reader is WebAssembly.
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': ["'self'", 'data:'],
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

  await scope.register(singlePageApp, { ...APP, prefix: '/app' });
  await scope.register(singlePageApp, { ...CONSOLE, prefix: '/console' });
  await scope.register(publicPages);
}

async function singlePageApp(scope: FastifyInstance, build: Build): Promise<void> {
  await scope.register(fastifyStatic, filesOf(build));
  // A service worker's scope ends with a slash, so it would not serve this address offline.
  scope.get('/', { prefixTrailingSlash: 'no-slash' }, (request, reply) =>
    reply.redirect(request.url.replace(/^[^?]*/, `${scope.prefix}/`)),
  );
  scope.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (request.method !== 'GET' || extname(path)) throw notFound('file');
    return reply.sendFile('index.html');
  });
}

/** They are built with the console, and take their scripts from its folder. */
async function publicPages(scope: FastifyInstance): Promise<void> {
  await scope.register(fastifyStatic, { ...filesOf(CONSOLE), serve: false });
  scope.get('/install', (_, reply) => reply.sendFile('install.html'));
  scope.get('/track/:token', (_, reply) => reply.sendFile('track.html'));
}

function filesOf({ root, hashed }: Build): FastifyStaticOptions {
  return {
    root,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, path) {
      void reply.header(
        'cache-control',
        hashed.test(relative(root, path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  };
}
