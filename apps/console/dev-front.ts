import type { Plugin } from 'vite';

const { DEV_SERVER_URL, DEV_METRO_URL } = process.env;

/** Under `npm run dev`, Vite is the one address: it serves the console, and passes the rest to Metro and the server. */
export const devFront: Plugin = {
  name: 'dev-front',
  apply: 'serve',
  config: () => ({
    server: {
      proxy: {
        '^/($|(apps|packages|node_modules|assets|_expo|maplibre|zxing|manifest|icon|hot|message|symbolicate)\\b)': {
          target: DEV_METRO_URL,
          ws: true,
        },
        '^/(?!console)': { target: DEV_SERVER_URL, ws: true },
      },
    },
  }),
  configureServer({ middlewares }) {
    middlewares.use((request, response, next) => {
      const { url = '', headers } = request;
      // In development Expo's router knows no base path, so the app lives at the root.
      const location = url.replace(/^\/app(\/+|(?=\?)|$)/, '/').replace(/^\/console$/, '/console/');
      if (location !== url) return void response.writeHead(302, { location }).end();
      if (headers['sec-fetch-dest'] === 'document' && !/^\/(console|docs|openapi|track|install)/.test(url))
        request.url = '/';
      next();
    });
  },
};
