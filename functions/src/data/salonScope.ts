import type {Instant} from '../../../src/domain/salonClock';
import type {Context} from '../context';
import {type SalonData, salonData} from './collections';
import {type SalonReader, salonReader} from './reader';
import {runTransaction, type SalonWriter} from './transaction';

/** A request's way into one salon, and into no other. */
export type SalonScope = {
  context: Context;
  salonId: string;
  data: SalonData;
  read: SalonReader;
};

export type SalonTransaction = SalonScope & {tx: SalonWriter; now: Instant};

export function salonScope(context: Context, salonId: string): SalonScope {
  const data = salonData(context.db, salonId);
  return {context, salonId, data, read: salonReader(data)};
}

export const transact = <T>(
  {context, salonId, data}: SalonScope,
  work: (transaction: SalonTransaction) => Promise<T>,
) =>
  runTransaction(data, (read, tx) =>
    work({context, salonId, data, read, tx, now: context.clock()}),
  );
