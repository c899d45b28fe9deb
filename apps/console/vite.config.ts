import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const { DEV_SERVER_URL, DEV_METRO_URL } = process.env;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  server: {
    proxy: {
      '^/(app(/|$|\\?)|apps/|packages/|node_modules/|assets|_expo/|maplibre/|hot$|message$|symbolicate$)': {
        target: DEV_METRO_URL,
        ws: true,
      },
      '^/(?!console)': { target: DEV_SERVER_URL, ws: true },
    },
  },
});
