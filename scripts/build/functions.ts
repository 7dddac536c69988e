import {copyFile, mkdir} from 'node:fs/promises';
import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import {fromRoot} from '../support/paths';

/** Bundles our own code into `<dir>/lib`; packages load from node_modules. */
export function functionsBundle(entry: string, dir: string): BuildOptions {
  return {
    entryPoints: [fromRoot(entry)],
    outfile: path.join(dir, 'lib/index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    jsxImportSource: 'preact',
  };
}

/** Makes `dir` a folder that the Functions emulator accepts as a source. */
export async function createFunctionsDir(dir: string): Promise<void> {
  await mkdir(dir, {recursive: true});
  await copyFile(
    fromRoot('functions/package.json'),
    path.join(dir, 'package.json'),
  );
}
