import type {
  DocumentData,
  DocumentReference,
  Precondition,
  Transaction,
  WithFieldValue,
} from 'firebase-admin/firestore';

import type {SalonData} from './collections';
import {type SalonReader, salonReader} from './reader';
import {newRevision, type Topic, TOPICS} from './revisions';

/** A write to what instances remember takes a new revision along with it. */
function salonWriter({revisions}: SalonData, tx: Transaction) {
  const renewed = new Set<Topic>();

  function revising<T>(ref: DocumentReference<T>) {
    const topic = TOPICS[ref.parent.id];
    if (topic && !renewed.has(topic)) {
      renewed.add(topic);
      tx.set(revisions[topic], newRevision());
    }
    return ref;
  }

  return {
    create<T>(ref: DocumentReference<T>, value: WithFieldValue<T>) {
      tx.create(revising(ref), value);
    },
    set<T>(ref: DocumentReference<T>, value: WithFieldValue<T>) {
      tx.set(revising(ref), value);
    },
    update<T>(
      ref: DocumentReference<T>,
      fields: DocumentData,
      precondition: Precondition = {exists: true},
    ) {
      tx.update(revising(ref), fields, precondition);
    },
    delete<T>(ref: DocumentReference<T>) {
      tx.delete(revising(ref));
    },
  };
}

export type SalonWriter = ReturnType<typeof salonWriter>;

/** `work` may run more than once, and must finish its reads before it writes. */
export const runTransaction = <T>(
  data: SalonData,
  work: (read: SalonReader, tx: SalonWriter) => Promise<T>,
) =>
  data.salon.firestore.runTransaction(async tx => {
    let isOver = false;
    // A read left behind by a refusal would take locks that nothing releases.
    const read = salonReader(data, () => {
      if (isOver) throw new Error('The transaction is over.');
      return tx;
    });
    try {
      return await work(read, salonWriter(data, tx));
    } finally {
      isOver = true;
    }
  });
