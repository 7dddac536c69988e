import type {DocumentReference} from 'firebase-admin/firestore';

import type {Staff} from '../../../src/domain/model/staff';
import type {
  AccessOf,
  CheckedInput,
  ResultOf,
  StaffOp,
} from '../../../src/domain/operations';
import type {
  GuestInput,
  GuestOp,
  GuestResult,
} from '../../../src/domain/operations/guest';
import type {Instant} from '../../../src/domain/salonClock';
import type {Context} from '../context';
import type {SalonData} from '../data/collections';
import type {Account} from '../data/documents';
import type {SalonScope, SalonTransaction} from '../data/salonScope';

export type AccountCall = {context: Context; account: Account};

export type MemberCall = SalonScope & {
  /** The caller's record as it is now, whatever her token says. */
  member: Staff;
  /** When the database gave that record, by its own clock. */
  databaseTime: Instant;
};

export type Handler<Op extends StaffOp> = (
  input: CheckedInput<Op>,
  call: AccessOf<Op> extends 'account' ? AccountCall : MemberCall,
) => Promise<ResultOf<Op>>;

export type MemberTransaction = SalonTransaction & Pick<MemberCall, 'member'>;

/**
 * An operation that is one transaction on the diary. The gate opens that, and
 * fetches what it `needs` in one round trip with the caller's record.
 */
export type DiaryHandler<Op extends StaffOp> = {
  needs: (
    input: CheckedInput<Op>,
    data: SalonData,
  ) => DocumentReference<unknown>[];
  run: (
    input: CheckedInput<Op>,
    transaction: MemberTransaction,
  ) => Promise<ResultOf<Op>>;
};

/** A handler for each operation of an area's table. */
export type Handlers<Table> = {
  [Op in keyof Table & StaffOp]: Handler<Op> | DiaryHandler<Op>;
};

export type GuestHandlers = {
  [Op in GuestOp]: (
    input: GuestInput<Op>,
    context: Context,
  ) => Promise<GuestResult<Op>>;
};
