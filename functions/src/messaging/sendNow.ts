import {type Contact, isEmail} from '../../../src/domain/contacts';
import {refuse} from '../../../src/domain/refusal';
import type {Context} from '../context';

type DirectMessage = {
  to: Contact;
  subject: string;
  text: string;
  purpose: 'signInCode' | 'guestCode' | 'invitation';
  salonId: string | null;
};

/** For messages that someone is waiting for: a failure is theirs to see. */
export async function sendNow(
  {sms, mail}: Context,
  {to, subject, text}: DirectMessage,
) {
  const result = await (isEmail(to)
    ? mail.send(to, subject, text)
    : sms.send(to, text));
  if (result.status === 'failed') refuse('send_failed');
}
