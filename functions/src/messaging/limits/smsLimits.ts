import {memoize, partition, sumBy, uniqBy} from 'es-toolkit';
import {type DocumentReference, FieldValue} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  type Failed,
  failedForGood,
} from '../../../../src/domain/messages/delivery';
import {
  countSegments,
  isInCountries,
} from '../../../../src/domain/messages/sms';
import {type Instant, toLocal} from '../../../../src/domain/salonClock';
import {DAY_MS} from '../../../../src/domain/time';
import type {Context} from '../../context';
import {rootData} from '../../data/collections';
import {type SalonScope, salonScope} from '../../data/salonScope';
import {keyedDigest} from '../../digest';
import type {Outgoing, OutgoingSms} from '../outgoing';
import {monthCounter, readAllowance} from './allowance';

/** What one text adds to one counter. */
type Charge = {
  text: OutgoingSms;
  segments: number;
  limit: 'perNumber' | 'perSalon' | 'total' | 'allowance';
  counter: DocumentReference<{count: number; purgeAt?: Instant}>;
  max: number;
};

const DAILY_COUNTERS_KEPT_MS = 2 * DAY_MS;

const pathOf = ({counter}: Charge) => counter.path;

async function chargesOf(
  context: Context,
  text: OutgoingSms,
  scopeOf: (salonId: string) => SalonScope,
): Promise<Charge[]> {
  const {to, purpose, salonId} = text;
  const cost = {text, segments: countSegments(text.text)};
  const today = toLocal(context.clock()).date;
  const daily = (limit: Exclude<Charge['limit'], 'allowance'>, of = '') => ({
    ...cost,
    limit,
    max: context.settings().smsDailyCaps[purpose][limit],
    counter: rootData(context.db).limits.doc(
      keyedDigest(context, 'sms', purpose, limit, of, today),
    ),
  });

  const charges: Charge[] = [daily('perNumber', to), daily('total')];
  if (salonId) charges.push(daily('perSalon', salonId));
  // Anyone can ask for codes, so they must not use up the salon's allowance.
  if (salonId && purpose === 'booking') {
    const scope = scopeOf(salonId);
    const counter = monthCounter(scope);
    const max = await readAllowance(scope);
    charges.push({...cost, limit: 'allowance', counter, max});
  }
  return charges;
}

/** One write to each counter, however many texts there are. */
async function count(
  context: Context,
  charges: readonly Charge[],
  sign: 1 | -1,
) {
  if (charges.length === 0) return;
  const batch = context.db.batch();
  const purgeAt = context.clock() + DAILY_COUNTERS_KEPT_MS;
  for (const {counter, limit} of uniqBy(charges, pathOf)) {
    const added = FieldValue.increment(sign * sumOn(counter.path, charges));
    const expiry = limit === 'allowance' ? {} : {purgeAt};
    batch.set(counter, {count: added, ...expiry}, {merge: true});
  }
  await batch.commit();
}

const sumOn = (path: string, charges: readonly Charge[]) =>
  sumBy(charges, charge => (pathOf(charge) === path ? charge.segments : 0));

/** What the counters would read without these charges, by path. */
async function countsBefore({db}: Context, counted: readonly Charge[]) {
  const counters = uniqBy(counted, pathOf).map(({counter}) => counter);
  const stored = counters.length > 0 ? await db.getAll(...counters) : [];
  return new Map(
    stored.map(doc => [
      doc.ref.path,
      Number(doc.get('count')) - sumOn(doc.ref.path, counted),
    ]),
  );
}

/**
 * Counts the texts among the messages against their limits, earliest first.
 * Counting before reading needs no lock, and a race can only make it stricter.
 */
export async function reserveSms(
  context: Context,
  messages: readonly Outgoing[],
) {
  const refusals = new Map<Outgoing, Failed & {limit?: Charge['limit']}>();
  const [texts, abroad] = partition(
    messages.filter(message => message.via === 'sms'),
    ({to}) => isInCountries(to, context.settings().smsCountries),
  );
  for (const text of abroad) refusals.set(text, failedForGood('country'));

  const scopeOf = memoize((id: string) => salonScope(context, id));
  const byText = await Promise.all(
    texts.map(text => chargesOf(context, text, scopeOf)),
  );
  const all = byText.flat();
  await count(context, all, 1);
  const used = await countsBefore(context, all);
  const after = (charge: Charge) =>
    (used.get(pathOf(charge)) ?? 0) + charge.segments;

  for (const charges of byText) {
    const over = charges.find(charge => after(charge) > charge.max);
    if (over) refusals.set(over.text, overLimit(over));
    else for (const charge of charges) used.set(pathOf(charge), after(charge));
  }

  const giveBack = (unsent: readonly Outgoing[]) =>
    count(
      context,
      all.filter(({text}) => unsent.includes(text)),
      -1,
    );
  await giveBack([...refusals.keys()]);
  return {refusals, giveBack};
}

function overLimit({text, limit}: Charge) {
  const {purpose, salonId} = text;
  logger.warn('An SMS limit was hit', {purpose, limit, salonId});
  return {...failedForGood(limit === 'allowance' ? limit : 'daily_cap'), limit};
}
