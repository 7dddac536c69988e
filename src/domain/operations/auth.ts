import {z} from 'zod';

import {contactInput} from '../contacts';
import {because} from '../refusal';
import {slugInput} from '../slug';
import {nothing, type Operation, returns} from './operation';

export const CODE_LENGTH = 6;

/** What became of an invitation that was waiting at sign-in. */
export type InvitationOutcome = {
  outcome: 'joined' | 'expired' | 'other_salon';
  salonName: string;
};

/** With a `slug` the code is a guest's, for booking in that salon alone. */
const recipient = z.strictObject({
  contact: contactInput,
  slug: slugInput.nullish(),
});

export const authOperations = {
  requestCode: {input: recipient, result: nothing},
  verifyCode: {
    input: recipient.extend({
      code: z.string().trim().length(CODE_LENGTH, because('code_incomplete')),
    }),
    result: returns<{token: string; invitation?: InvitationOutcome | null}>(),
  },
} satisfies Record<string, Operation>;
