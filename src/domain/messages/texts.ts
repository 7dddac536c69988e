import {formatStart} from '../diary/describe';
import type {Booking} from '../model/booking';
import type {GuestMessageKind} from '../model/notification';
import type {BookingSettings} from '../model/salon';
import {foldForSms} from './sms';

type Topic = {kind: GuestMessageKind; occurrences: number};

const phraseKey = ({kind, occurrences}: Topic) =>
  occurrences === 1 ||
  kind === 'reminder' ||
  kind === 'decline' ||
  kind === 'unconfirm'
    ? (`single.${kind}` as const)
    : (`series.${kind}` as const);

type Phrasebook = (
  key: ReturnType<typeof phraseKey>,
  values: {salon: string; when: string; link: string; occurrences: number},
) => string;

type Subject = {
  salon: {name: string; settings: Pick<BookingSettings, 'smsAccents'>};
  booking: Pick<Booking, 'date' | 'time'>;
  link: string;
};

/** The text exactly as the guest gets it. */
export function guestText(
  phrase: Phrasebook,
  topic: Topic,
  {salon, booking, link}: Subject,
) {
  const text = phrase(phraseKey(topic), {
    salon: salon.name,
    when: formatStart(booking),
    link,
    occurrences: topic.occurrences,
  });
  return salon.settings.smsAccents ? text : foldForSms(text);
}
