import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { devFront } from './dev-front.ts';

/** Under `npm run dev` the public pages come from their source, at the addresses that the server gives them. */
const publicPages: Plugin = {
  name: 'public-pages',
  configureServer({ middlewares }) {
    middlewares.use((request, _, next) => {
      request.url = request.url?.replace(/^\/(install|track)\b.*/, '/console/$1.html');
      next();
    });
  },
};

export default defineConfig({
  base: '/console/',
  plugins: [react(), publicPages, devFront],
  build: {
    rolldownOptions: { input: ['index', 'install', 'track'].map((page) => `${import.meta.dirname}/${page}.html`) },
  },
});
