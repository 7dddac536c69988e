import type {Failed} from '../../../src/domain/messages/delivery';
import {type RefusalCode, refuse} from '../../../src/domain/refusal';
import type {Context} from '../context';
import {salonScope} from '../data/salonScope';
import {logFault} from '../logFault';
import {warnOfCodeCap} from './limits/limitWarnings';
import {reserveSms} from './limits/smsLimits';
import {
  type ContactMessage,
  type Outgoing,
  toContact,
  transmit,
} from './outgoing';

function codeOf({reason}: Failed, {via}: Outgoing): RefusalCode {
  switch (reason) {
    case 'unconfigured':
      return via === 'sms' ? 'sms_unavailable' : 'mail_unavailable';
    case 'country':
      return 'sms_country';
    case 'gateway':
      return 'send_failed';
    default:
      return 'sms_capped';
  }
}

/** For messages that someone is waiting for: a failure is theirs to see. */
export async function sendNow(context: Context, content: ContactMessage) {
  const message = toContact(content);
  const {refusals, giveBack} = await reserveSms(context, [message]);
  const refusal = refusals.get(message);
  if (refusal) {
    const {purpose, salonId} = content;
    const stopsEveryone = refusal.limit && refusal.limit !== 'perNumber';
    if (purpose === 'guestCode' && salonId && stopsEveryone) {
      await warnOfCodeCap(salonScope(context, salonId)).catch(logFault);
    }
    refuse(codeOf(refusal, message));
  }

  const attempt = await transmit(context, message);
  if (attempt.status === 'sent') return;
  await giveBack([message]);
  refuse(codeOf(attempt, message));
}
