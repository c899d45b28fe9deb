import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { devFront } from './dev-front.ts';

export default defineConfig({ base: '/console/', plugins: [react(), devFront] });
