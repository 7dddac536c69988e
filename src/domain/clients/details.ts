import {dropWhile, pick, upperFirst} from 'es-toolkit';
import {z} from 'zod';
import {emailInput, orBlank, phoneInput} from '../contacts';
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

export const detailsOf = (client: CardDetails): CardDetails =>
  pick(client, CARD_FIELDS);

export const BLANK_DETAILS: CardDetails = {
  fullName: '',
  shortName: null,
  phone: null,
  email: null,
  warning: '',
  preferences: '',
  notes: '',
  smsOptIn: true,
  barredOnline: false,
};

const PHONE_NUMBER = /[+(]?\d[\d\s()/-]{3,}/;

/** A new card's start, from a search for a name, a number or both. */
export const detailsFromSearch = (query: string): CardDetails => ({
  ...BLANK_DETAILS,
  fullName: query
    .replace(PHONE_NUMBER, '')
    .trim()
    .replace(/[^\s-]+/g, upperFirst),
  phone: PHONE_NUMBER.exec(query)?.[0].trim() ?? null,
});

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

export const separatorOf = (field: CardText) =>
  field === 'warning' ? '; ' : '\n';

/** Both texts. The lines that they begin with alike are not repeated. */
export function joinedText(field: CardText, first: string, second: string) {
  if (!first || !second) return first || second;
  const separator = separatorOf(field);
  const parts = first.split(separator);
  const rest = dropWhile(
    second.split(separator),
    (part, index) => part === parts[index],
  ).join(separator);
  const isHeld =
    !rest ||
    (separator + first + separator).includes(separator + rest + separator);
  return isHeld ? first : first + separator + rest;
}

/** `typed`, with the stored text kept too in each free text among `fields`. */
export const withBothTexts = (
  fields: readonly CardField[],
  stored: CardDetails,
  typed: CardDetails,
) =>
  fields.filter(isCardText).reduce(
    (both, field) => ({
      ...both,
      [field]: joinedText(field, stored[field], typed[field]),
    }),
    typed,
  );
