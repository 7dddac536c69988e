import which from 'which';
import {SetupError} from './command';

function findProgram(names: string[], advice: string): string {
  for (const name of names) {
    const found = which.sync(name, {nothrow: true});
    if (found) return found;
  }
  throw new SetupError(advice);
}

export function findFirebase(): string {
  findProgram(
    ['java'],
    'Java is missing: the Firestore emulator needs Java 17 or newer on PATH.',
  );
  return findProgram(
    ['firebase'],
    'The Firebase CLI is missing: npm install --global firebase-tools@14',
  );
}

export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  return findProgram(
    chosen ? [chosen] : ['chromium', 'chromium-browser', 'google-chrome'],
    'Chromium is missing: put it on PATH, or its full path in CHROMIUM_PATH.',
  );
}
