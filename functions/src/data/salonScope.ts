import type {Transaction} from 'firebase-admin/firestore';

import type {Instant} from '../../../src/domain/salonClock';
import type {Context} from '../context';
import {type SalonData, salonData} from './collections';
import {type SalonReader, salonReader} from './reader';

/** A request's way into one salon, and into no other. */
export type SalonScope = {
  context: Context;
  salonId: string;
  data: SalonData;
  read: SalonReader;
};

export type SalonTransaction = SalonScope & {tx: Transaction; now: Instant};

export function salonScope(context: Context, salonId: string): SalonScope {
  const data = salonData(context.db, salonId);
  return {context, salonId, data, read: salonReader(data)};
}

/** `work` may run more than once, and must finish its reads before it writes. */
export const transact = <T>(
  {context, salonId, data}: SalonScope,
  work: (transaction: SalonTransaction) => Promise<T>,
) =>
  context.db.runTransaction(async tx => {
    let isOver = false;
    // A read left behind by a refusal would take locks that nothing releases.
    const read = salonReader(data, () => {
      if (isOver) throw new Error('The transaction is over.');
      return tx;
    });
    try {
      return await work({
        context,
        salonId,
        data,
        read,
        tx,
        now: context.clock(),
      });
    } finally {
      isOver = true;
    }
  });
