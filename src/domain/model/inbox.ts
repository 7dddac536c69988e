import {z} from 'zod';

import {instant} from './fields';
import {record} from './record';

export const inboxItem = record.extend({
  /** The recipient, who alone can read it. */
  staffId: z.string(),
  kind: z.enum([
    'new_request',
    'online_booking',
    'guest_moved',
    'guest_cancelled',
    'member_joined',
    'message_failed',
    'allowance_low',
    'allowance_spent',
    'codes_capped',
  ]),
  title: z.string(),
  body: z.string(),
  bookingId: z.string().nullable(),
  /** Whose name it holds, so that deleting her finds it. */
  clientId: z.string().nullable(),
  /** The text that did not go, which she can send herself. */
  messageId: z.string().optional(),
  read: z.boolean(),
  createdAt: instant,
});

export type InboxItem = z.infer<typeof inboxItem>;
