import {isRefusal, Refusal, refuse} from '../../domain/refusal';

/** A server that takes longer over a trifle counts as out of reach. */
export const PATIENCE_MS = 8000;

const SLOW_MS = 5000;

const doubters = new Set<() => void>();

/** What the sync, which decides on it, and the requests tell each other. */
export const reach = {
  isCutOff: false,

  /** Fires when a request fails or drags on. Returns its stop. */
  onDoubt(listener: () => void) {
    doubters.add(listener);
    return () => void doubters.delete(listener);
  },
};

const doubt = () => doubters.forEach(listener => listener());

export const isConnectionFailure = (error: unknown) =>
  isRefusal(error, 'unreachable', 'needs_connection');

/** Refuses at once, and sends nothing, while the server is known to be lost. */
export async function ifReachable<Result>(
  refusal: 'unreachable' | 'needs_connection',
  ask: () => Promise<Result>,
) {
  const slow = setTimeout(doubt, SLOW_MS);
  try {
    if (reach.isCutOff) refuse(refusal);
    return await ask();
  } catch (error) {
    if (isConnectionFailure(error)) doubt();
    throw error;
  } finally {
    clearTimeout(slow);
  }
}

/** Turns a connection that hangs into one that fails. */
export const inTime = <Result>(answer: Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    const giveUp = () => reject(new Refusal('unreachable'));
    const timer = setTimeout(giveUp, PATIENCE_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
