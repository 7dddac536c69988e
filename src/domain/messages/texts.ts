import {formatDate, formatTime} from '../format';
import type {Booking} from '../model/booking';
import type {GuestMessage} from '../model/notification';
import type {BookingSettings} from '../model/salon';
import {foldForSms} from './sms';

type When = Pick<Booking, 'date' | 'time'>;

type Topic = Pick<GuestMessage, 'kind' | 'occurrences'>;

const phraseKey = ({kind, occurrences}: Topic) =>
  occurrences === 1 || kind === 'reminder' || kind === 'decline'
    ? (`single.${kind}` as const)
    : (`series.${kind}` as const);

type Phrasebook = (
  key: ReturnType<typeof phraseKey>,
  values: {salon: string; when: string; link: string; occurrences: number},
) => string;

type Subject = {
  salon: {name: string; settings: Pick<BookingSettings, 'smsAccents'>};
  booking: When;
  link: string;
};

/** márc. 5., péntek 9:05 */
export const formatWhen = ({date, time}: When) =>
  `${formatDate(date, 'day')} ${formatTime(time)}`;

/** The text exactly as the guest gets it. */
export function guestText(
  phrase: Phrasebook,
  topic: Topic,
  {salon, booking, link}: Subject,
) {
  const text = phrase(phraseKey(topic), {
    salon: salon.name,
    when: formatWhen(booking),
    link,
    occurrences: topic.occurrences,
  });
  return salon.settings.smsAccents ? text : foldForSms(text);
}
