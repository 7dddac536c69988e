import {z} from 'zod';

import type {SmsUsage} from '../messages/allowance';
import {id, isDistinct} from '../model/fields';
import type {Delivery, GuestMessageKind} from '../model/notification';
import {because} from '../refusal';
import type {Instant} from '../salonClock';
import {noInput, nothing, returns, type StaffOperations} from './operation';

export const MAX_MARKED_AT_ONCE = 200;

export type BookingMessage = Pick<
  Delivery,
  'status' | 'attempts' | 'reason'
> & {
  id: string;
  kind: GuestMessageKind;
  /** When it left the queue, or else when it is due. */
  at: Instant;
};

export const messageOperations = {
  'inbox.markRead': {
    access: 'work',
    input: z.strictObject({
      ids: z
        .array(id)
        .min(1)
        .max(MAX_MARKED_AT_ONCE)
        .refine(isDistinct, because('repeated')),
    }),
    result: nothing,
  },
  'message.list': {
    access: 'work',
    input: z.strictObject({bookingId: id}),
    result: returns<{messages: BookingMessage[]}>(),
  },
  /** A failed text as it would go now, to send from the caller's own phone. */
  'message.compose': {
    access: 'work',
    input: z.strictObject({id}),
    result: returns<{to: string; text: string}>(),
  },
  'message.usage': {
    access: 'manageSettings',
    input: noInput,
    result: returns<SmsUsage>(),
  },
  'push.register': {
    access: 'work',
    input: z.strictObject({token: z.string().min(1).max(4096)}),
    result: nothing,
  },
} satisfies StaffOperations;
