import {z} from 'zod';

import {cardDetails, TEXT_LIMITS} from '../clients/details';
import type {Booking} from '../model/booking';
import type {Client} from '../model/client';
import {id, name, newId} from '../model/fields';
import type {GuestMessageKind, Notification} from '../model/notification';
import type {Tombstone} from '../model/record';
import {because} from '../refusal';
import {returns, type StaffOperations} from './operation';

/** Only ever compared, so taken as they come. */
const seenValues = z.partialRecord(
  cardDetails.keyof(),
  z.union([z.string().max(TEXT_LIMITS.notes), z.boolean(), z.null()]),
);

export type TextToGuest = Pick<Notification, 'dueAt' | 'status'> & {
  kind: GuestMessageKind;
};

export const clientOperations = {
  'client.create': {
    access: 'work',
    input: cardDetails.partial().extend({id: newId, fullName: name}),
    result: returns<{client: Client}>(),
  },
  /** A collision is refused as `card_changed`, with the `client` as it is now. */
  'client.update': {
    access: 'work',
    input: z
      .strictObject({id, changes: cardDetails.partial(), seen: seenValues})
      .refine(
        ({changes, seen}) => Object.keys(changes).every(field => field in seen),
        because('required', 'seen'),
      ),
    result: returns<{client: Client}>(),
  },
  'client.delete': {
    access: 'manageClients',
    input: z.strictObject({id}),
    result: returns<{removed: Tombstone}>(),
  },
  'client.merge': {
    access: 'manageClients',
    input: z
      .strictObject({id, intoId: id})
      .refine(cards => cards.id !== cards.intoId, because('merge_same_card')),
    result: returns<{client: Client; removed: Tombstone}>(),
  },
  'client.spend': {
    access: 'viewRevenue',
    input: z.strictObject({id}),
    result: returns<{spendHuf: number}>(),
  },
  /** A page of all her bookings with their texts. `next` is the next `after`. */
  'client.record': {
    access: 'manageClients',
    input: z.strictObject({id, after: id.nullish()}),
    result: returns<{
      bookings: Booking[];
      texts: TextToGuest[];
      next: string | null;
    }>(),
  },
} satisfies StaffOperations;
