import {readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import {checkReleaseSources} from '../support/releaseSources';
import {functionsBundle} from './functions';
import {buildSite} from './site';

/** Builds the production entries into `<dir>/lib`, ready to deploy. */
export async function buildRelease(dir: string): Promise<void> {
  const lib = path.join(dir, 'lib');
  await rm(lib, {recursive: true, force: true});
  await build({
    ...functionsBundle('functions/src/index.ts', dir),
    sourcemap: 'external',
  });
  await buildSite({
    deskEntry: 'web/desk',
    siteDir: path.join(lib, 'site'),
    sourceMaps: true,
  });

  // The maps serve only to prove what went in.
  const files = await readdir(lib, {recursive: true});
  for (const map of files.filter(file => file.endsWith('.map'))) {
    await checkReleaseSources(path.join(lib, map));
    await rm(path.join(lib, map));
  }
}
