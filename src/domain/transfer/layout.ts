import {compact, maxBy, range, takeWhile} from 'es-toolkit';
import {plainWords} from '../text';
import {emailsIn, isContactCell, isRounded, phonesIn} from './cells';
import {
  type ColumnRole,
  type Line,
  type Table,
  titlesOf,
  valuesOf,
} from './table';

const LINES_SAMPLED = 30;

/** Whole titles, as `keyOf` leaves them. The first that matches decides. */
const TITLES: [ColumnRole, RegExp][] = [
  [
    'skip',
    /^(phone|e ?mail|address|website|relation|organization|event|im) (label|type)$/,
  ],
  [
    'skip',
    /^address (street|city|po box|region|postal code|country|extended address)$/,
  ],
  [
    'skip',
    /^(photo|labels|group membership|file as|initials|id|azonosito|sorszam|ssz|sorsz|(phonetic|yomi) .+|.+ yomi)$/,
  ],
  [
    'fullName',
    /^((teljes ?)?neve?|nevek|(full ?|display ?)?name|vendeg|ugyfel|kliens|paciens|client|customer|vezetek(nev)? es keresztnev)$/,
  ],
  ['surname', /^((vezetek|csaladi?) ?neve?|(last|family|sur) ?name)$/],
  [
    'givenName',
    /^((masodik )?(kereszt|uto) ?neve?|(first|given|middle|additional|fore) ?name|(name )?suffix)$/,
  ],
  ['namePrefix', /^((name )?prefix|title|(nev ?)?elotag|titulus)$/],
  [
    'phone',
    /^((otthoni|munkahelyi|vezetekes|egyeb|masodik|masik|home|work|business|primary|other) )?(mobile?|cell|(mobile? ?|cell ?)?(tel|telefon|(tele)?phone))( ?(szama?|sz|number|no))?$/,
  ],
  ['email', /^(e ?)?mail( ?(cime?|address))?$/],
  ['notes', /^(megjegyzes(ek)?|megj|jegyzet(ek)?|notes?|comments?|remarks?)$/],
  [
    'warning',
    /\b(figyelmeztetes|allergi|erzekenyseg|warning|allergy|sensitivit)|^(staff )?alert$/,
  ],
  ['preferences', /^(igy szereti|preferenciak?|kivansagok|preferences?)$/],
  ['shortName', /^rovid nev$/],
  [
    'smsOptIn',
    /^((ker )?sms( t)?( ker| ertesites| emlekezteto| opt ?in)?|accepts sms notifications)$/,
  ],
  ['barredOnline', /^(online foglalas tiltva|letiltva|blocked)$/],
  [
    'extra',
    /^((lak)?cim|varos|szuletesnap|szuletesi (datum|ido)|address|city|birthday|(.+ )?fax|taj( ?szam)?|adoszam)$/,
  ],
];

const keyOf = (title: string) =>
  plainWords(title.replace(/\([^()]*\)|\d/g, ' '))
    .join(' ')
    .replace(/^(vendeg|ugyfel|client|customer|contact) | value$/g, '');

function roleOfTitle(title: string) {
  const key = keyOf(title);
  return TITLES.find(([, pattern]) => pattern.test(key))?.[0];
}

/** How much of the first rows makes sense, to choose between two readings. */
export const recognisedCells = (rows: readonly string[][]) =>
  rows
    .slice(0, LINES_SAMPLED)
    .flat()
    .filter(cell => cell && (roleOfTitle(cell) ?? isContactCell(cell))).length;

const knownTitles = ({cells}: Line) => cells.filter(roleOfTitle).length;

const NAME_ROLES: ColumnRole[] = ['fullName', 'surname', 'givenName'];
const KEY_ROLES = new Set([...NAME_ROLES, 'phone', 'email']);

/** Another known word, such as "allergia", may as well be a guest's remark. */
const mayBeHeader = ({cells}: Line) =>
  compact(cells.map(roleOfTitle)).some(role => KEY_ROLES.has(role));

/** The header is the line with the most known titles above the first contact. */
function countHeadLines(lines: Line[]) {
  const candidates = takeWhile(
    lines.slice(0, LINES_SAMPLED),
    ({cells}) => !cells.some(isContactCell),
  );
  const header = maxBy(candidates.filter(mayBeHeader), knownTitles);
  return header ? lines.indexOf(header) + 1 : 0;
}

// The eight digits of a birthday would pass for a Budapest number.
const DATE =
  /^((19|20)\d\d([./-] ?\d\d?[./-] ?\d|[01]\d[0-3]\d$)|\d\d?[./-]\d\d?[./-](19|20)\d\d$)/;

const looksLikePhone = (cell: string) =>
  !DATE.test(cell) &&
  (isRounded(cell) || (/^\P{L}{6}/u.test(cell) && phonesIn(cell).length > 0));

const mostly = (values: string[], holds: (value: string) => boolean) =>
  values.length > 0 && values.filter(holds).length * 2 >= values.length;

function roleOfValues(values: string[]): ColumnRole {
  if (mostly(values, looksLikePhone)) return 'phone';
  if (mostly(values, value => emailsIn(value).length > 0)) return 'email';
  const isNumbering = values.every(
    (value, index) => Number(value) === index + 1,
  );
  return isNumbering ? 'skip' : 'extra';
}

/** Where no title says so, the first column of words holds the names. */
function withNames(roles: ColumnRole[], samples: string[][]): ColumnRole[] {
  const holds = (column: number, pattern: RegExp) =>
    roles[column] === 'extra' &&
    mostly(samples[column] ?? [], value => pattern.test(value));
  const first = roles.findIndex((_, column) => holds(column, /^\p{L}\D+$/u));
  if (first < 0) return roles;
  const isSplit =
    !holds(first, /\s/) && holds(first + 1, /^\p{Lu}\p{L}+( \p{Lu}\p{L}+)?$/u);
  const names: ColumnRole[] = isSplit ? ['surname', 'givenName'] : ['fullName'];
  return roles.map((role, column) => names[column - first] ?? role);
}

/** Tells what each column holds from its title, or else from its values. */
export function tableOf(
  lines: Line[],
  headLines = countHeadLines(lines),
): Table {
  const grid = {lines, headLines};
  const width = maxBy(lines, ({cells}) => cells.length)?.cells.length ?? 0;
  const samples = range(width).map(column =>
    valuesOf(grid, column).slice(0, LINES_SAMPLED),
  );
  const roles = samples.map((values, column) => {
    const titled = roleOfTitle(titlesOf(grid)[column] ?? '');
    // "SMS" also stands over the numbers that texts go to.
    return titled === 'smsOptIn' && mostly(values, looksLikePhone)
      ? 'phone'
      : (titled ?? roleOfValues(values));
  });
  const hasNames = roles.some(role => NAME_ROLES.includes(role));
  return {...grid, roles: hasNames ? roles : withNames(roles, samples)};
}
