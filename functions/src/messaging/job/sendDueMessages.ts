import {compact, mapAsync, memoize, Semaphore} from 'es-toolkit';

import {MINUTE_MS} from '../../../../src/domain/time';
import type {Context} from '../../context';
import {salonScope} from '../../data/salonScope';
import {logFault} from '../../logFault';
import {warnOfAllowance} from '../limits/limitWarnings';
import {reserveSms} from '../limits/smsLimits';
import {type Outgoing, transmit} from '../outgoing';
import {guestTextWriter} from '../writing/guestTexts';
import {writeToMember} from '../writing/memberMessages';
import {type Lease, leaseDue, settle} from './leases';

/** The messages of a batch share their reads and their writes to counters. */
const BATCH_SIZE = 100;
const MAX_IN_FLIGHT = 50;

/** Leaves time to finish within the function's five minutes. */
const SENDING_MS = 3 * MINUTE_MS;

/** A message that cannot be written is left out until its lease runs out. */
async function write(context: Context, leases: readonly Lease[]) {
  const scopeOf = memoize((id: string) => salonScope(context, id));
  const writerOf = memoize((id: string) => guestTextWriter(scopeOf(id)));

  async function writeOne(lease: Lease) {
    const {message} = lease;
    const written = await (message.channel === 'sms'
      ? writerOf(message.salonId)(message)
      : writeToMember(scopeOf(message.salonId), message));
    return {lease, written};
  }
  return compact(
    await Promise.all(leases.map(lease => writeOne(lease).catch(logFault))),
  );
}

/** Gives a task for each message, and what to do once they have all run. */
async function prepare(context: Context, leases: readonly Lease[]) {
  const batch = await write(context, leases);
  const {refusals, giveBack} = await reserveSms(
    context,
    batch.map(({written}) => written).filter(written => 'to' in written),
  );
  const unsent: Outgoing[] = [];

  async function send(message: Outgoing) {
    const attempt = await transmit(context, message);
    if (attempt.status === 'failed') unsent.push(message);
    return attempt;
  }

  const tasks = batch.map(({lease, written}) => async () => {
    const outcome =
      'to' in written
        ? (refusals.get(written) ?? (await send(written)))
        : written;
    await settle(context, lease, outcome);
  });
  return {tasks, finish: () => giveBack(unsent)};
}

/**
 * The next batch is taken up as soon as the last of this one is under way, so
 * a slow number holds up no other.
 */
async function drainQueue(context: Context) {
  const deadline = context.clock() + SENDING_MS;
  const slots = new Semaphore(MAX_IN_FLIGHT);
  const batches: Promise<unknown>[] = [];
  const salonIds = new Set<string>();

  try {
    while (context.clock() < deadline) {
      const leases = await leaseDue(context, BATCH_SIZE);
      if (!leases) break;
      for (const {message} of leases) salonIds.add(message.salonId);

      const {tasks, finish} = await prepare(context, leases);
      const running = [];
      for (const task of tasks) {
        await slots.acquire();
        running.push(
          task()
            .catch(logFault)
            .finally(() => slots.release()),
        );
      }
      batches.push(Promise.all(running).then(finish).catch(logFault));
    }
  } finally {
    await Promise.all(batches);
  }
  return [...salonIds];
}

/** The scheduled job. Any number of runs may overlap. */
export async function sendDueMessages(context: Context) {
  await mapAsync(
    await drainQueue(context),
    id => warnOfAllowance(salonScope(context, id)).catch(logFault),
    {concurrency: MAX_IN_FLIGHT},
  );
}
