import {revised} from '../../../src/domain/model/record';
import type {Salon} from '../../../src/domain/model/salon';
import {type SalonScope, type SalonTransaction, transact} from './salonScope';

type Decide = (
  salon: Salon,
  transaction: SalonTransaction,
) => Partial<Salon> | Promise<Partial<Salon>>;

/** Saves the changes that `decide` makes to the salon's own document. */
export const changeSalon = (scope: SalonScope, decide: Decide) =>
  transact(scope, async transaction => {
    const {tx, data, read, now} = transaction;
    const salon = await read.salon();
    tx.set(data.salon, revised(salon, await decide(salon, transaction), now));
  });
