import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {type BuildOptions, context} from 'esbuild';

import {bookingPageBundle} from '../../scripts/build/bookingPage';
import {
  createFunctionsDir,
  functionsBundle,
} from '../../scripts/build/functions';

async function watch(options: BuildOptions) {
  const bundler = await context(options);
  await bundler.rebuild();
  await bundler.watch();
}

/** Builds the dev entry and the booking page into `dir`, also on each edit. */
export async function watchFunctions(dir: string, appUrl: string) {
  const siteDir = path.join(dir, 'lib/site');
  await createFunctionsDir(dir);
  // Invitations link to the app where `site` serves it once deployed.
  await mkdir(path.join(siteDir, 'desk'), {recursive: true});
  await writeFile(
    path.join(siteDir, 'desk/index.html'),
    `<meta http-equiv="refresh" content="0; url=${appUrl}">`,
  );
  await Promise.all([
    watch(functionsBundle('dev/functions/index.ts', dir)),
    watch(bookingPageBundle(siteDir)),
  ]);
}
