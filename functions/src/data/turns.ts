import {noop} from 'es-toolkit';

import {type SalonScope, type SalonTransaction, transact} from './salonScope';

/** For each salon that has a queue in this process, the end of it. */
const queues = new Map<string, Promise<unknown>>();

/**
 * For what takes time in the diary. Transactions that want the same sheet abort
 * each other, and in a rush nearly all run out of attempts. So those of one
 * process queue up, and the database has only to decide between processes.
 */
export async function transactInTurn<T>(
  scope: SalonScope,
  work: (transaction: SalonTransaction) => Promise<T>,
) {
  const {salonId} = scope;
  const earlier = queues.get(salonId) ?? Promise.resolve();
  const result = earlier.then(() => transact(scope, work));
  const turn = result.catch(noop);
  queues.set(salonId, turn);
  await turn;
  if (queues.get(salonId) === turn) queues.delete(salonId);
  return result;
}
