import {setTimeout as sleep} from 'node:timers/promises';
import {noop} from 'es-toolkit';

import {SetupError} from '../../scripts/support/command';

const TICK_MS = 2000;
const FIRST_NEEDED = ['dev/outbox', 'requestCode', 'verifyCode', 'staffApi'];

const WORTH_SHOWING = /^>|error|Rules updated/i;

/** The emulators announce every request; show what our code logs, and faults. */
export function showLogLine(line: string) {
  const isRoutine = line.includes('Callable request verification passed');
  if (WORTH_SHOWING.test(line) && !isRoutine) console.log(line);
}

/** Proves that the functions loaded, and spares sign-in their cold start. */
export async function warmUp(functionsUrl: string) {
  const responses = await Promise.all(
    FIRST_NEEDED.map(name =>
      fetch(`${functionsUrl}/${name}`, {method: 'OPTIONS'}),
    ),
  );
  if (!responses.every(({ok}) => ok)) {
    throw new SetupError('The functions did not load: see the error above.');
  }
}

/** Stands in for the scheduler, only more often. */
export async function tickSender(functionsUrl: string, stop: AbortSignal) {
  while (!stop.aborted) {
    // A tick is lost while the functions reload; the next one does its work.
    await fetch(`${functionsUrl}/dev/tick`, {method: 'POST'}).catch(noop);
    await sleep(TICK_MS);
  }
}
