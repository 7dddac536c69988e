import path from 'node:path';
import * as esbuild from 'esbuild';
import * as vite from 'vite';
import {generateSW} from 'workbox-build';
import {viteConfig} from '../../web/desk/viteConfig';
import {fromRoot} from '../support/paths';
import {bookingPageBundle} from './bookingPage';

interface SiteOptions {
  /** The folder with the index.html of the app's browser entry. */
  deskEntry: string;
  siteDir: string;
  sourceMaps?: boolean;
}

/** Writes the service worker that keeps the desk's files for offline starts. */
const buildWorker = (deskDir: string) =>
  generateSW({
    globDirectory: deskDir,
    globPatterns: ['**/*.{html,js,css,svg,png,ttf,woff2}'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    swDest: path.join(deskDir, 'worker.js'),
    navigateFallback: 'index.html',
    // The server redirects these, or the page would not find its files.
    navigateFallbackDenylist: [/\/app\/[^/?]+\//],
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });

/** Builds the files that the `site` function serves. */
export async function buildSite({
  deskEntry,
  siteDir,
  sourceMaps = false,
}: SiteOptions): Promise<void> {
  await Promise.all([
    esbuild.build({
      ...bookingPageBundle(siteDir),
      sourcemap: sourceMaps && 'external',
    }),
    vite.build(
      vite.mergeConfig(
        viteConfig({
          root: fromRoot(deskEntry),
          outDir: path.join(siteDir, 'desk'),
        }),
        {
          // The path that leads to the function differs from host to host.
          base: './',
          publicDir: fromRoot('web/desk/public'),
          logLevel: 'warn',
          build: {sourcemap: sourceMaps && 'hidden'},
        },
      ),
    ),
  ]);
  await buildWorker(path.join(siteDir, 'desk'));
}
