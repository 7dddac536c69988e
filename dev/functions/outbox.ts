import type {CollectionReference} from 'firebase-admin/firestore';

import type {Instant} from '../../src/domain/salonClock';
import {devContext} from './context';
import type {Outgoing} from './standIns';

export type OutboxEntry = Outgoing & {at: Instant};

// Each function runs in processes of its own, so memory cannot hold this.
const entries = devContext.db.collection(
  'devOutbox',
) as CollectionReference<OutboxEntry>;

export async function addToOutbox(message: Outgoing) {
  await entries.add({...message, at: Date.now()});
  console.log(`${message.channel} to ${message.to}: ${message.text}`);
}

/** Oldest first. */
export async function readOutbox(latest?: number): Promise<OutboxEntry[]> {
  const all = entries.orderBy('at');
  const {docs} = await (latest ? all.limitToLast(latest) : all).get();
  return docs.map(doc => doc.data());
}
