import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import {fromRoot} from '../support/paths';

export function bookingPageBundle(siteDir: string): BuildOptions {
  return {
    entryPoints: [fromRoot('web/booking/main.tsx')],
    outfile: path.join(siteDir, 'booking/page.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    jsxImportSource: 'preact',
  };
}
