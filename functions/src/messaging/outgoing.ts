import * as logger from 'firebase-functions/logger';

import {type Contact, isEmail} from '../../../src/domain/contacts';
import type {Attempt} from '../../../src/domain/messages/delivery';
import {foldForSms} from '../../../src/domain/messages/sms';
import type {Context} from '../context';
import type {SmsBudget} from '../settings';
import {type SendResult, UNCONFIGURED} from './senders';

export type OutgoingSms = {
  via: 'sms';
  to: string;
  text: string;
  /** Whose caps it counts against. */
  purpose: SmsBudget;
  salonId: string | null;
};

/** A message that is written and addressed. */
export type Outgoing =
  | OutgoingSms
  | {via: 'mail' | 'push'; to: string; subject: string; text: string};

export type ContactMessage = Omit<OutgoingSms, 'via'> & {
  to: Contact;
  subject: string;
};

/** An e-mail or a text, as the contact calls for. */
export const toContact = (message: ContactMessage): Outgoing =>
  isEmail(message.to)
    ? {...message, via: 'mail'}
    : {...message, via: 'sms', text: foldForSms(message.text)};

async function handOver(context: Context, message: Outgoing) {
  const {to, text} = message;
  if (message.via === 'sms') return context.sms.send(to, text);
  return context[message.via]?.send(to, message.subject, text) ?? UNCONFIGURED;
}

/** Only the error's name, since its message may quote a number or a key. */
const asFailure = (error: unknown): SendResult => ({
  status: 'failed',
  reason: error instanceof Error ? error.name : 'unknown',
  permanent: false,
});

/** One attempt. A sender that throws has merely failed. */
export async function transmit(
  context: Context,
  message: Outgoing,
): Promise<Attempt> {
  const result = await handOver(context, message).catch(asFailure);
  if (result.status === 'sent') return result;
  logger.warn(`Sending by ${message.via} failed: ${result.reason}`);
  return {
    ...result,
    reason: result === UNCONFIGURED ? 'unconfigured' : 'gateway',
  };
}
