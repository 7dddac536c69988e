import {compact} from 'es-toolkit';
import type {Query} from 'firebase-admin/firestore';

import type {Instant} from '../../../src/domain/salonClock';
import {MINUTE_MS} from '../../../src/domain/time';
import type {Context} from '../context';
import {logFault} from '../logFault';
import {refreshClaims} from './accounts';
import {rootData} from './collections';
import {serverOnly} from './converter';
import type {SalonTransaction} from './salonScope';

/** As long as any function may run, so that none still writes to the salon. */
const SETTLING_MS = 5 * MINUTE_MS;
const PAGE_SIZE = 500;

/** Stands for a closed salon until nothing of it is left. */
type Erasure = {salonId: string; userIds: string[]; dueAt: Instant};

const erasures = ({db}: Context) =>
  db.collection('erasures').withConverter(serverOnly<Erasure>());

const belongingTo = (salonId: string, query: Query<unknown>) =>
  query.where('salonId', '==', salonId);

/** Shuts every way into the salon at one stroke, and notes it for erasing. */
export async function closeSalon(transaction: SalonTransaction) {
  const {context, salonId, tx, data, read, now} = transaction;
  const {accounts, slugs, invitations} = rootData(context.db);
  const [team, ...waysIn] = await Promise.all([
    read.team(),
    read.refs(belongingTo(salonId, slugs)),
    read.refs(belongingTo(salonId, invitations)),
  ]);
  const userIds = compact(team.map(({userId}) => userId));
  const erasure = {salonId, userIds, dueAt: now + SETTLING_MS};

  for (const ref of waysIn.flat()) tx.delete(ref);
  for (const {id} of team) tx.delete(data.staff.doc(id));
  for (const uid of userIds) tx.update(accounts.doc(uid), {membership: null});
  tx.delete(data.salon);
  tx.set(erasures(context).doc(salonId), erasure);
  return erasure;
}

async function deleteAll(query: Query<unknown>) {
  const {docs} = await query.select().limit(PAGE_SIZE).get();
  const batch = query.firestore.batch();
  for (const {ref} of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === PAGE_SIZE) await deleteAll(query);
}

/** Can be repeated, from wherever an earlier run was cut off. */
export async function erase(context: Context, {salonId, userIds}: Erasure) {
  const {db} = context;
  await Promise.all(userIds.map(uid => refreshClaims(context, uid)));
  await db.recursiveDelete(rootData(db).salons.doc(salonId));
  await deleteAll(belongingTo(salonId, db.collection('manageLinks')));
}

/** Goes over closed salons again, for what was cut off or written late. */
export async function finishErasures(context: Context) {
  const now = context.clock();
  const {docs} = await erasures(context).where('dueAt', '<=', now).get();
  for (const stored of docs) {
    await stored.ref.set({...stored.data(), dueAt: now + SETTLING_MS});
    await erase(context, stored.data()).then(
      () => stored.ref.delete(),
      logFault,
    );
  }
}
