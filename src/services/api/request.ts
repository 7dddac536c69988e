import {FunctionsError, httpsCallableFromURL} from 'firebase/functions';
import {z} from 'zod';
import {backend} from '..';
import type {InputOf, ResultOf, StaffOp} from '../../domain/operations';
import {Refusal, type RefusalCode, refuse} from '../../domain/refusal';
import {isRefusalCode} from '../../i18n/errorText';
import {ifReachable, inTime} from './reach';

const USUAL_TIMEOUT_MS = 15_000;

const refusalDetails = z.looseObject({
  code: z.custom<RefusalCode>(isRefusalCode),
});

/** What a callable function's error means. */
export function toRefusal(error: {
  message: string;
  details?: unknown;
}): Refusal {
  const details = refusalDetails.safeParse(error.details).data;
  if (details) return new Refusal(details.code, details);
  // The SDK gives a crash and no answer the same code, but not the same message.
  return new Refusal(
    error.message.startsWith('INTERNAL') ? 'unexpected' : 'unreachable',
  );
}

async function call<Result>(name: string, data: unknown, timeout: number) {
  const {functions, functionsUrl} = backend();
  const send = httpsCallableFromURL<unknown, Result>(
    functions,
    `${functionsUrl}/${name}`,
    {timeout},
  );
  try {
    // The SDK would send an undefined field as null, which means "clear it".
    return (await send(JSON.parse(JSON.stringify(data)))).data;
  } catch (error) {
    throw error instanceof FunctionsError
      ? toRefusal(error)
      : new Refusal('unexpected');
  }
}

/**
 * Whoever is signed in, once she has a valid token. The SDK would wait for it
 * without limit, and then send a save that has long been given up.
 */
async function caller() {
  const {auth} = backend();
  await auth.authStateReady();
  const user = auth.currentUser;
  await user?.getIdToken().catch(() => refuse('unreachable'));
  return user?.uid;
}

/** The one way to the server. It fails only with a `Refusal`. */
export async function request<Result>(
  name: string,
  data: unknown,
  timeout = USUAL_TIMEOUT_MS,
): Promise<Result> {
  const asker = await inTime(caller());
  const result = await call<Result>(name, data, timeout);
  // A slow answer must not reach the next person who signs in on this device.
  const reader = backend().auth.currentUser?.uid;
  if (asker && reader && reader !== asker) refuse('forbidden');
  return result;
}

/** A typed function for one of the staff's operations. */
export const operation =
  <Op extends StaffOp>(op: Op, timeout?: number) =>
  (input: InputOf<Op>) =>
    ifReachable('unreachable', () =>
      request<ResultOf<Op>>('staffApi', {op, input}, timeout),
    );
