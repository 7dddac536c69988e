import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';
import {SetupError} from './command';
import {fromRoot} from './paths';

const UNSHIPPED_FOLDERS = ['dev', 'test'].map(
  name => fromRoot(name) + path.sep,
);

const sourceMapSchema = z.object({sources: z.array(z.string()).min(1)});

/** Refuses a bundle whose source map lists a file from dev/ or test/. */
export async function checkReleaseSources(mapFile: string): Promise<void> {
  const map = sourceMapSchema.parse(
    JSON.parse(await readFile(mapFile, 'utf8')),
  );
  const strays = map.sources
    .map(source => path.resolve(path.dirname(mapFile), source))
    .filter(file => UNSHIPPED_FOLDERS.some(folder => file.startsWith(folder)));

  if (strays.length > 0) {
    throw new SetupError(
      [`${mapFile} lists files that must not ship:`, ...strays].join('\n  '),
    );
  }
}
