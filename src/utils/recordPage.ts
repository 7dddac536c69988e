import {compact, escape} from 'es-toolkit';
import {palettes} from '../config/tokens';
import {CARD_FIELDS} from '../domain/clients/details';
import {formatMoment, serviceNamesOf} from '../domain/diary/describe';
import {formatHuf} from '../domain/format';
import type {Booking} from '../domain/model/booking';
import type {Client, ClientPhoto} from '../domain/model/client';
import type {Staff} from '../domain/model/staff';
import type {TextToGuest} from '../domain/operations/clients';
import {i18n} from '../i18n';
import {detailText} from './cardTexts';
import {imageUri} from './imageUri';

type ClientRecord = {
  title: string;
  salonName: string;
  client: Client;
  bookings: readonly Booking[];
  texts: readonly TextToGuest[];
  photos: readonly (ClientPhoto & {base64: string})[];
  staff: ReadonlyMap<string, Staff>;
};

const t = i18n.getFixedT(null, ['clients', 'booking', 'messages']);
const {text: ink, muted, border} = palettes.light.colors;

const STYLE = `
body {max-width: 46rem; margin: 2rem auto; padding: 0 1rem; color: ${ink}; font: 16px/1.5 system-ui, sans-serif}
h2 {margin-top: 2.5rem; border-bottom: 1px solid ${border}}
dl {display: grid; grid-template-columns: 2fr 3fr; gap: .25rem 1rem; break-inside: avoid}
dt, figcaption {color: ${muted}}
dd {margin: 0; white-space: pre-wrap; overflow-wrap: anywhere}
figure {margin: 1.5rem 0; break-inside: avoid}
img {max-width: 100%; max-height: 36rem; border-radius: 12px}`;

const element = (name: string, text: string) =>
  `<${name}>${escape(text)}</${name}>`;

const facts = (pairs: [label: string, value: string | null | undefined][]) =>
  `<dl>${pairs.map(([label, value]) => (value ? element('dt', label) + element('dd', value) : '')).join('')}</dl>`;

const section = (title: string, parts: readonly string[]) =>
  parts.length > 0 ? element('h2', title) + parts.join('\n') : '';

const cardPart = (client: Client) =>
  facts([
    ...CARD_FIELDS.map((field): [string, string] => [
      t(`fields.${field}`),
      detailText(client, field),
    ]),
    [t('export.created'), formatMoment(client.createdAt)],
  ]);

const bookingPart = (booking: Booking, member: Staff | undefined) =>
  element('h3', formatMoment(Date.parse(booking.start))) +
  facts([
    [t('export.services'), serviceNamesOf(booking)],
    [t('export.member'), member?.name],
    [t('export.status'), t(`booking:status.${booking.status}`)],
    [t('export.source'), t(`booking:source.${booking.source}`)],
    [t('export.price'), formatHuf(booking.totalPriceHuf)],
    [
      t('export.payment'),
      booking.payment && t(`booking:payment.${booking.payment}`),
    ],
    [t('history.formula'), booking.formula],
    [t('export.note'), booking.note],
    [t('export.reason'), booking.reason],
  ]);

const textPart = ({kind, dueAt, status}: TextToGuest) =>
  element(
    'p',
    [
      formatMoment(dueAt),
      t(`messages:kinds.${kind}`),
      t(`messages:states.${status}`),
    ].join(' · '),
  );

function photoPart({base64, caption, takenAt}: ClientRecord['photos'][number]) {
  const label = element(
    'figcaption',
    compact([formatMoment(takenAt), caption]).join(' · '),
  );
  return `<figure><img alt="" src="${escape(imageUri(base64))}">${label}</figure>`;
}

/** One HTML file that needs nothing else to be read or printed. */
export const recordPage = ({
  title,
  salonName,
  client,
  bookings,
  texts,
  photos,
  staff,
}: ClientRecord) =>
  [
    '<!doctype html><html lang="hu"><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    element('title', title),
    `<style>${STYLE}</style>`,
    element('p', salonName),
    element('h1', title),
    cardPart(client),
    section(
      t('export.bookings'),
      bookings.map(booking => bookingPart(booking, staff.get(booking.staffId))),
    ),
    section(t('export.texts'), texts.map(textPart)),
    section(t('photos.title'), photos.map(photoPart)),
  ].join('\n');
