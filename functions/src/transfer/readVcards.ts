import {compact, sortBy} from 'es-toolkit';
import {refuse} from '../../../src/domain/refusal';
import type {ColumnRole, Line, Table} from '../../../src/domain/transfer/table';
import {translate} from '../translate';
import {addLine} from './sheet';

type Property = {name: string; parameters: string; value: string};
type Card = Property[];
type Decoder = (value: string, parameters: string) => string;

/** A property with the indented lines that continue it. */
const FOLD = /\n[ \t]/g;
/** In vCard 2.1 a quoted-printable value goes on after a line that ends in "=". */
const SOFTLY_BROKEN =
  /^[^:\n]{1,200}QUOTED-PRINTABLE(?:.*= *\n(?!END:VCARD)){1,5000}/gim;
const PROPERTY =
  /^(?:[\w-]+\.)?([\w-]+)((?:;(?:"[^"]*"|[^":]){0,500})?):(.*)$/s;

async function loadDecoder(): Promise<Decoder> {
  const {default: iconv} = await import('iconv-lite');
  const quotedPrintable = await import('libqp');
  return (value, parameters) => {
    if (!/QUOTED-PRINTABLE/i.test(parameters)) return value;
    const charset = /CHARSET=([\w-]+)/i.exec(parameters)?.[1] ?? 'utf-8';
    if (!iconv.encodingExists(charset)) refuse('import_damaged');
    return iconv.decode(quotedPrintable.decode(value), charset);
  };
}

const propertiesOf = (card: string, decoded: Decoder): Card =>
  card
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(SOFTLY_BROKEN, lines => lines.replace(/= *\n/g, ''))
    .replace(FOLD, '')
    .split('\n')
    .flatMap(line => {
      const [, name, parameters = '', value] = PROPERTY.exec(line) ?? [];
      return name && value
        ? {
            name: name.toUpperCase(),
            parameters,
            value: decoded(value, parameters),
          }
        : [];
    });

const unescaped = (value: string) =>
  value.replace(/\\([n\\,;:"])/gi, (_, sign: string) =>
    sign.toLowerCase() === 'n' ? '\n' : sign,
  );

const partsOf = (value: string) => value.split(/(?<!\\);/);

const all = (card: Card, wanted: string) =>
  card.filter(({name}) => name === wanted);

const texts = (card: Card, name: string) =>
  all(card, name).map(({value}) => unescaped(value));

const structured = (card: Card, name: string) =>
  all(card, name).map(({value}) =>
    unescaped(compact(partsOf(value)).join(', ')),
  );

/** The parts of N are surname, given name, further names, prefix and suffix. */
function nameParts(card: Card, ...positions: number[]) {
  const parts = partsOf(all(card, 'N')[0]?.value ?? '');
  const chosen = positions.map(position => parts[position] ?? '');
  return [unescaped(chosen.join(' ')).replaceAll(',', ' ')];
}

const isFax = ({parameters}: Property) => /FAX/i.test(parameters);
const numberOf = ({value}: Property) => unescaped(value).replace(/^tel:/i, '');

/** Mobiles first, and among equals the one marked as preferred. */
const phones = (card: Card) =>
  sortBy(
    all(card, 'TEL').filter(phone => !isFax(phone)),
    [/CELL|IPHONE/i, /PREF/i].map(
      mark => (phone: Property) => (mark.test(phone.parameters) ? 0 : 1),
    ),
  ).map(numberOf);

function shownName(card: Card) {
  const hasParts = nameParts(card, 0, 1, 2).some(part => part.trim());
  const standIns = [...texts(card, 'NICKNAME'), ...structured(card, 'ORG')];
  return [...texts(card, 'FN'), ...(hasParts ? [] : standIns)].slice(0, 1);
}

const t = translate('clientImport');

const COLUMNS: [string, ColumnRole, (card: Card) => string[]][] = [
  [t('roles.fullName'), 'fullName', shownName],
  [t('roles.namePrefix'), 'namePrefix', card => nameParts(card, 3)],
  [t('roles.surname'), 'surname', card => nameParts(card, 0)],
  [t('roles.givenName'), 'givenName', card => nameParts(card, 1, 2, 4)],
  [t('roles.phone'), 'phone', card => phones(card).slice(0, 1)],
  [t('contact.otherPhones'), 'phone', card => phones(card).slice(1)],
  [t('roles.email'), 'email', card => texts(card, 'EMAIL').slice(0, 1)],
  [t('contact.otherEmails'), 'email', card => texts(card, 'EMAIL').slice(1)],
  [t('roles.notes'), 'notes', card => texts(card, 'NOTE')],
  [t('contact.nickname'), 'extra', card => texts(card, 'NICKNAME')],
  [t('contact.birthday'), 'extra', card => texts(card, 'BDAY')],
  [t('contact.address'), 'extra', card => structured(card, 'ADR')],
  [t('contact.company'), 'extra', card => structured(card, 'ORG')],
  [t('contact.job'), 'extra', card => texts(card, 'TITLE')],
  [t('contact.website'), 'extra', card => texts(card, 'URL')],
  [
    t('contact.fax'),
    'extra',
    card => all(card, 'TEL').filter(isFax).map(numberOf),
  ],
  [t('contact.groups'), 'skip', card => texts(card, 'CATEGORIES')],
];

/** A line for each card, under a header of our own. */
export async function readVcards(text: string): Promise<Table> {
  const decoder = await loadDecoder();
  const lines: Line[] = [{number: 0, cells: COLUMNS.map(([title]) => title)}];
  const cards = text
    .trimStart()
    .split(/(?<=^\uFEFF?|END:VCARD)BEGIN:VCARD/im)
    .slice(1);
  for (const [index, card] of cards.entries()) {
    if (!/^END:VCARD/im.test(card)) refuse('import_damaged');
    const properties = propertiesOf(card, decoder);
    const cells = COLUMNS.map(([, , read]) => read(properties).join('\n'));
    addLine(lines, index + 1, cells);
  }
  return {lines, headLines: 1, roles: COLUMNS.map(([, role]) => role)};
}
