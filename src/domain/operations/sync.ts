import type {Staff} from '../model/staff';
import type {Instant} from '../salonClock';
import {noInput, returns, type StaffOperations} from './operation';

export const syncOperations = {
  /** Proves that the server is in reach and that the caller still belongs. */
  'sync.start': {
    access: 'work',
    input: noInput,
    result: returns<{
      member: Staff;
      /** On the clock that stamps `syncedAt`. */
      databaseTime: Instant;
      /** Where the booking pages are. */
      publicUrl: string;
    }>(),
  },
} satisfies StaffOperations;
