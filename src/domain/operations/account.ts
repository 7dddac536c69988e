import {z} from 'zod';

import {id, line} from '../model/fields';
import {because} from '../refusal';
import {plainWords} from '../text';
import {nothing, type StaffOperations} from './operation';

const deletion = z.strictObject({confirmation: line(200).nullable()});

/** Case, accents and ornaments are forgiven, unless the name has only those. */
const spelling = (text: string) => plainWords(text).join(' ') || text;

/** An owner's account goes with her salon, whose name she has to type. */
export const salonDeletion = (salonName: string) =>
  deletion.refine(
    ({confirmation}) => spelling(confirmation ?? '') === spelling(salonName),
    because('confirmation_mismatch', 'confirmation'),
  );

// Open to an account that is no longer a member, so that a retry can finish.
export const accountOperations = {
  'account.leave': {
    access: 'account',
    input: z.strictObject({salonId: id}),
    result: nothing,
  },
  'account.delete': {access: 'account', input: deletion, result: nothing},
} satisfies StaffOperations;
