import react from '@vitejs/plugin-react';
import { globSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const root = import.meta.dirname;
const pages = globSync(['index.html', '*/index.html'], { cwd: root, exclude: ['dist'] });

export default defineConfig({
  base: '/desktop/',
  resolve: { alias: { '@': path.resolve(root, '../src') } },
  plugins: [
    react(),
    // Caches the recorder, so that it starts while the server is down. Other pages need the server.
    VitePWA({
      injectRegister: false,
      manifest: false,
      workbox: {
        globPatterns: ['index.html', '**/*.{js,css,svg,wav,woff2}'],
        navigateFallback: null,
        // An update never reloads the page, which may be recording; the next load uses it.
        skipWaiting: true,
        clientsClaim: true,
      },
    }),
  ],
  worker: { format: 'es' },
  build: {
    // The content security policy refuses `data:` fonts and audio.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: { input: pages.map((page) => path.resolve(root, page)) },
  },
});
