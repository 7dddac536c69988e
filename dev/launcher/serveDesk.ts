import {once} from 'node:events';
import http from 'node:http';
import {createServer, mergeConfig} from 'vite';

import {fromRoot} from '../../scripts/support/paths';
import {LOOPBACK} from '../../scripts/support/ports';
import {viteConfig} from '../../web/desk/viteConfig';
import type {Ports} from '../addresses';

/** Serves the app, and reloads it on edits, for as long as the process lives. */
export async function serveDesk(ports: Ports): Promise<void> {
  // Vite's own server ends the process on SIGTERM, before the data is saved.
  const server = http.createServer();
  const vite = await createServer(
    mergeConfig(viteConfig({root: fromRoot('dev/desk'), mode: 'development'}), {
      publicDir: fromRoot('web/desk/public'),
      cacheDir: fromRoot('.cache/node_modules/vite'),
      logLevel: 'warn',
      clearScreen: false,
      define: {DEV_PORTS: JSON.stringify(ports)},
      server: {
        middlewareMode: true,
        hmr: {server},
        warmup: {clientFiles: ['main.ts']},
      },
    }),
  );
  server.on('request', vite.middlewares).listen(ports.app, LOOPBACK);
  await once(server, 'listening');
}
