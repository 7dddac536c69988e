import {pick} from 'es-toolkit';
import {z} from 'zod';

import {emailInput, orBlank, phoneInput} from '../contacts';
import type {Client} from '../model/client';
import {line, name, paragraph} from '../model/fields';

export const TEXT_LIMITS = {warning: 200, preferences: 2000, notes: 10_000};

/** The part of a card that people write. */
export const cardDetails = z.strictObject({
  fullName: name,
  shortName: orBlank(line(30)),
  phone: orBlank(phoneInput),
  email: orBlank(emailInput),
  warning: line(TEXT_LIMITS.warning),
  preferences: paragraph(TEXT_LIMITS.preferences),
  notes: paragraph(TEXT_LIMITS.notes),
  smsOptIn: z.boolean(),
  barredOnline: z.boolean(),
});

export type CardDetails = z.output<typeof cardDetails>;
export type CardField = keyof CardDetails;
export type CardText = keyof typeof TEXT_LIMITS;

export const CARD_FIELDS = cardDetails.keyof().options;

export const isCardText = (field: CardField): field is CardText =>
  field in TEXT_LIMITS;

export const detailsOf = (client: Client): CardDetails =>
  pick(client, CARD_FIELDS);

/** Some fields' new values, and what their editor saw in them. */
export type CardEdit = {
  changes: Partial<CardDetails>;
  seen: Partial<Record<CardField, CardDetails[CardField]>>;
};

/** Null if nothing differs. */
export function editBetween(
  seen: CardDetails,
  wanted: CardDetails,
): CardEdit | null {
  const fields = CARD_FIELDS.filter(field => seen[field] !== wanted[field]);
  return fields.length > 0
    ? {changes: pick(wanted, fields), seen: pick(seen, fields)}
    : null;
}

/** The fields where an edit would overwrite something that its editor never saw. */
export const collisionsOf = (stored: CardDetails, {changes, seen}: CardEdit) =>
  CARD_FIELDS.filter(
    field =>
      field in changes &&
      stored[field] !== seen[field] &&
      stored[field] !== changes[field],
  );

/** Both texts, without repeating one that the other already holds. */
export function joinedText(field: CardText, first: string, second: string) {
  const separator = field === 'warning' ? '; ' : '\n';
  const holds = (whole: string, part: string) =>
    part === '' ||
    (separator + whole + separator).includes(separator + part + separator);
  if (holds(first, second)) return first;
  return holds(second, first) ? second : first + separator + second;
}
