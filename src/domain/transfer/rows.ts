import {compact, isEqual, uniq} from 'es-toolkit';
import {BLANK_DETAILS, type CardDetails, cardDetails} from '../clients/details';
import {line} from '../model/fields';
import {isMobile} from '../phones';
import {plainWords} from '../text';
import {emailsIn, isRounded, onlyPhoneIn, phonesIn, yesOrNo} from './cells';
import {type ColumnRole, MAX_FILE_BYTES, type Table, titlesOf} from './table';

/** These keep a row out. With any other, what was typed goes to the notes. */
const FATAL_PROBLEMS = ['no_name', 'long_name', 'long_notes'] as const;

type Problem =
  | (typeof FATAL_PROBLEMS)[number]
  | 'bad_phone'
  | 'rounded_phone'
  | 'bad_email'
  | 'long_warning'
  | 'unclear_switch';

export type ImportRow = Omit<CardDetails, 'phone'> & {
  /** Its number in the file. */
  line: number;
  phone?: string;
  problem?: Problem;
};

export const isUnreadable = ({problem}: ImportRow) =>
  FATAL_PROBLEMS.some(fatal => fatal === problem);

type Cell = {role: ColumnRole; title: string; text: string};

/** A field's value, and the cells of which it leaves nothing unsaid. */
type Reading<Value> = {value: Value; used: Cell[]; problem?: Problem};

const oneLine = line(MAX_FILE_BYTES);
const TITLE_ENDING = /(:| - Value| - Formatted)$/;
const PART_OF_A_NAME = /^((dr|prof|ifj|id|özv)\.? ?)+$/i;

const having = (cells: Cell[], ...roles: ColumnRole[]) =>
  cells.filter(({role}) => roles.includes(role));

const textOf = (cells: Cell[], separator = ' ') =>
  cells.map(({text}) => text).join(separator);

function surnameFirst(whole: string, surname: string, givenName: string) {
  if (surname && givenName) return `${surname} ${givenName}`;
  const unlessIn = (part: string) => (isWithin(whole, part) ? '' : part);
  return `${unlessIn(surname)} ${whole} ${unlessIn(givenName)}`;
}

function isWithin(name: string, part: string) {
  const words = new Set(plainWords(name));
  return name !== '' && plainWords(part).every(word => words.has(word));
}

function readName(cells: Cell[]): Reading<string> {
  const part = (role: ColumnRole) => textOf(having(cells, role));
  const whole = textOf(having(cells, 'fullName').slice(0, 1));
  const name = oneLine.parse(
    surnameFirst(whole, part('surname'), part('givenName')),
  );
  if (!name) return {value: '', used: [], problem: 'no_name'};

  const prefixes = having(cells, 'namePrefix').filter(({text}) =>
    PART_OF_A_NAME.test(text),
  );
  const prefix = textOf(prefixes);
  const value = isWithin(name, prefix) ? name : `${prefix} ${name}`;
  const wholes = having(cells, 'fullName').filter(({text}) =>
    isWithin(`${part('namePrefix')} ${name}`, oneLine.parse(text)),
  );
  const fits = cardDetails.shape.fullName.safeParse(value).success;
  return {
    value,
    used: [...prefixes, ...wholes, ...having(cells, 'surname', 'givenName')],
    problem: fits ? undefined : 'long_name',
  };
}

function readPhone(cells: Cell[]): Reading<string | undefined> {
  const alone = cells.map(({text}) => onlyPhoneIn(text));
  const all = cells.flatMap(({text}, index) => alone[index] ?? phonesIn(text));
  const value = all.length > 1 ? (all.find(isMobile) ?? all[0]) : all[0];
  const used = cells.filter((_, index) => alone[index] === value);
  if (value || cells.length === 0) return {value, used};
  const wasRounded = cells.some(({text}) => isRounded(text));
  return {value, used, problem: wasRounded ? 'rounded_phone' : 'bad_phone'};
}

function readEmail(cells: Cell[]): Reading<string | null> {
  const [value = null] = cells.flatMap(({text}) => emailsIn(text));
  return {
    value,
    used: cells.filter(({text}) => text.toLowerCase() === value),
    problem: !value && cells.length > 0 ? 'bad_email' : undefined,
  };
}

function readText(
  cells: Cell[],
  field: 'shortName' | 'warning' | 'preferences',
): Reading<string | null> {
  const used = having(cells, field);
  const {success, data} = cardDetails.shape[field].safeParse(
    textOf(used, field === 'preferences' ? '\n' : '; '),
  );
  if (success) return {value: data, used};
  const problem = field === 'warning' ? 'long_warning' : undefined;
  return {value: null, used: [], problem};
}

function readSwitch(
  cells: Cell[],
  field: 'smsOptIn' | 'barredOnline',
): Reading<boolean> {
  const used = having(cells, field).slice(0, 1);
  const value = yesOrNo(textOf(used));
  if (value !== undefined) return {value, used};
  const problem = used.length > 0 ? 'unclear_switch' : undefined;
  return {value: BLANK_DETAILS[field], used: [], problem};
}

/** Her own notes, then all that found no place on the card, under its title. */
function readNotes(unused: Cell[]): Omit<Reading<string>, 'used'> {
  const own = having(unused, 'notes').map(({text}) => text);
  const others = unused
    .filter(({role}) => role !== 'notes')
    .map(({title, text}) =>
      compact([title.replace(TITLE_ENDING, ''), text]).join(': '),
    );
  const typed = uniq([...own, ...others]).join('\n');
  const {success, data} = cardDetails.shape.notes.safeParse(typed);
  return success ? {value: data} : {value: '', problem: 'long_notes'};
}

function readRow(number: number, cells: Cell[]): ImportRow {
  const read = {
    name: readName(cells),
    phone: readPhone(having(cells, 'phone')),
    warning: readText(cells, 'warning'),
    email: readEmail(having(cells, 'email')),
    shortName: readText(cells, 'shortName'),
    preferences: readText(cells, 'preferences'),
    smsOptIn: readSwitch(cells, 'smsOptIn'),
    barredOnline: readSwitch(cells, 'barredOnline'),
  };
  const readings = Object.values(read);
  const used = readings.flatMap(reading => reading.used);
  const notes = readNotes(cells.filter(cell => !used.includes(cell)));
  const [problem] = compact(
    [read.name, notes, ...readings].map(reading => reading.problem),
  );
  return {
    line: number,
    fullName: read.name.value,
    shortName: read.shortName.value,
    email: read.email.value,
    warning: read.warning.value ?? '',
    preferences: read.preferences.value ?? '',
    notes: notes.value,
    smsOptIn: read.smsOptIn.value,
    barredOnline: read.barredOnline.value,
    ...(read.phone.value ? {phone: read.phone.value} : {}),
    ...(problem ? {problem} : {}),
  };
}

/** A row for each guest. A header repeated further down is not one. */
export function rowsOf(
  table: Table,
  lines = table.lines.slice(table.headLines),
): ImportRow[] {
  const titles = titlesOf(table);
  const cellsOf = (texts: string[]) =>
    texts.flatMap((text, column) => {
      const role = table.roles[column] ?? 'skip';
      const title = titles[column] ?? '';
      return text && role !== 'skip' ? [{role, title, text}] : [];
    });
  return lines
    .filter(({cells}) => !isEqual(cells, titles))
    .map(({number, cells}) => readRow(number, cellsOf(cells)));
}
