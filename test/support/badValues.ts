import {cloneDeep} from 'es-toolkit';
import {get, set} from 'es-toolkit/compat';

const nested = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

/** Wrong in any field. */
const NEVER_RIGHT = {
  'an unknown field': {isOwner: true},
  'a __proto__ key': JSON.parse('{"__proto__": {"role": "owner"}}'),
  'an @type key': {'@type': 'type.example/Thing'},
  'a number by @type': {
    '@type': 'type.googleapis.com/google.protobuf.Int64Value',
    value: '5',
  },
  'a long list': Array(1000).fill('cut'),
  'a huge list': Array(50_000).fill(0),
  'deep nesting': nested(200),
};

/** Wrong wherever the field is of another type, and odd where it is not. */
const ODD = [
  ...[null, true, false, [], {}, [null], ['missing'], ['cut', 'cut']],
  ...[0, -1, 0.5, 1, 52, 480, 1000, 10_000_000, 2 ** 53, 1e308],
  ...['', ' ', '0', 'missing', 'a'.repeat(64), 'a'.repeat(80), 'ű'.repeat(400)],
  ...[
    '\u0000',
    '\ud83d',
    'a\ud83d',
    '\uffff',
    '\u202eabc',
    '💇'.repeat(40),
    'a\r\nb',
  ],
  ...['<b>"x"</b>', '=1+1', '{{link}} $t(a) $&', '%E0%A4%A'],
  ...[
    '2000-01-01',
    '2099-12-31',
    '2027-03-28',
    '2027-10-31',
    '2027-02-29',
    '0000-01-01',
    '9999-12-31',
  ],
  ...['00:00', '02:30', '23:59', '24:00', '25:00'],
];

const NO_DOCUMENT_NAME = ['a/b', 'a/b/c', '../x', '.', '..', '__id__'];
const IN_EVERY_OBJECT = ['__proto__', 'constructor', 'toString'];

const typeOf = value => (Array.isArray(value) ? 'array' : typeof value);

const pathsIn = (value, path = []) => [
  path,
  ...(typeof value === 'object' && value !== null
    ? Object.keys(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(
        key => pathsIn(value[key], [...path, key]),
      )
    : []),
];

function changesAt(path, good) {
  const change = (name, value, isWrong) => ({
    name: `${path.join('.')}: ${name.slice(0, 40)}`,
    isWrong,
    apply: input => set(cloneDeep({input}), ['input', ...path], value).input,
  });
  const field = path.findLast(key => key !== '0') ?? '';
  const isId = /^ids?$|Ids?$/.test(field);
  // What an editor has seen is only compared, so it may be of any type.
  const isTyped = good !== null && path[0] !== 'seen';
  const isOtherType = value =>
    isTyped && value !== null && typeOf(value) !== typeOf(good);
  return [
    ...Object.entries(NEVER_RIGHT).map(([name, value]) =>
      change(
        name,
        typeOf(good) === 'object' && typeOf(value) === 'object'
          ? {...good, ...value}
          : value,
        true,
      ),
    ),
    ...[20_000, 300_000].map(length =>
      change(`${length} letters`, 'a-'.repeat(length / 2), field !== 'base64'),
    ),
    ...ODD.map(value =>
      change(JSON.stringify(value), value, isOtherType(value)),
    ),
    ...NO_DOCUMENT_NAME.map(value =>
      change(value, value, isId || field === 'slug'),
    ),
    ...IN_EVERY_OBJECT.map(value => change(value, value, isId)),
  ];
}

/** Every way to put one bad or odd value somewhere in a good input. */
export const changesTo = input =>
  pathsIn(input).flatMap(path =>
    changesAt(path, get({input}, ['input', ...path])),
  );
