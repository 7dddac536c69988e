import {readFile} from 'node:fs/promises';
import path from 'node:path';

import type {Context} from '../context';
import {digest} from '../digest';

/** The built script and styles of the page. Two small reads need no cache. */
export async function readBundle(context: Context) {
  const read = (name: string) =>
    readFile(path.join(context.settings().siteDir, 'booking', name), 'utf8');
  const [script, styles] = await Promise.all([
    read('page.js'),
    read('page.css'),
  ]);
  return {script, styles, version: digest(script).slice(0, 12)};
}
