import {range, sortBy, uniqBy} from 'es-toolkit';
import fc from 'fast-check';
import {
  BLANK_DETAILS,
  cardDetails,
  detailsOf,
} from '../../src/domain/clients/details';
import {identityOf, review} from '../../src/domain/transfer/review';
import {outcome} from '../support/apiClient';
import {guestList, recordsIn} from '../support/files';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon, owner;
beforeEach(async () => {
  salon = await openSalon(server);
  ({owner} = salon);
});

const PHONE = '+36301234567';
const MOTHER = {fullName: 'Török Éva', phone: PHONE};
const CHILD = {fullName: 'Török Panni', phone: PHONE};

const preview = (base64, by = owner) =>
  by.call('client.previewImport', {fileName: 'vendegek.xls', base64});
const encoded = text => Buffer.from(text).toString('base64');
const bringIn = async (cards, by = owner) =>
  (
    await by.call('client.import', {
      cards: cards.map(card => ({...BLANK_DETAILS, ...card})),
    })
  ).clients;
const cardsOf = async of =>
  sortBy(
    (await of.stored('clients')).filter(card => !card.deleted).map(detailsOf),
    [identityOf],
  );
const recordsOf = ({base64}) => recordsIn(Buffer.from(base64, 'base64'));

test('a preview writes nothing, and refuses what is past the limits', async () => {
  expect((await preview(encoded(guestList(1)))).rows).toMatchObject([
    {fullName: 'Kiss Éva 0', phone: '+36302000000'},
  ]);
  expect(await salon.stored('clients')).toEqual([]);
  expect(await outcome(preview(encoded(guestList(0))))).toBe('import_empty');
  expect(await outcome(preview('nem base64!'))).toBe('import_damaged');
  expect(await outcome(preview(encoded(guestList(10_001))))).toBe(
    'import_too_many_rows',
  );
  expect(await outcome(preview('A'.repeat(14_000_000)))).toBe(
    'import_too_large',
  );
});

test('importing needs manageClients, and exporting the owner', async () => {
  const [member, manager] = [
    await salon.addMember(),
    await salon.addMember({role: 'manager'}),
  ];
  expect(await outcome(preview(encoded(guestList(1)), member))).toBe(
    'forbidden',
  );
  expect(await outcome(bringIn([MOTHER], member))).toBe('forbidden');
  expect(await bringIn([MOTHER], manager)).toHaveLength(1);
  expect(await outcome(manager.call('export.clients', {}))).toBe('forbidden');
  expect(await outcome(manager.call('export.bookings', {}))).toBe('forbidden');
});

test('nobody is added twice, even from two devices at once, and nobody is texted', async () => {
  await salon.addClient({fullName: 'Kiss Ági', phone: null});
  const file = [
    MOTHER,
    CHILD,
    {...MOTHER, fullName: 'eva torok'},
    {fullName: 'Kiss Ági'},
    {fullName: 'Kati néni'},
  ];
  await Promise.all([bringIn(file), bringIn(file)]);

  expect(await bringIn(file)).toEqual([]);
  expect(await cardsOf(salon)).toMatchObject([
    {fullName: 'Kiss Ági'},
    MOTHER,
    {fullName: 'Kati néni'},
    CHILD,
  ]);
  expect(await salon.stored('notifications')).toEqual([]);
});

test('a large chunk finds the cards that were made by hand', async () => {
  const file = range(40).map(n => ({...MOTHER, phone: `+36302000${100 + n}`}));
  for (const n of [0, 20, 39]) await salon.addClient(file[n]);
  expect(await bringIn(file.reverse())).toHaveLength(37);
});

test('an edited or merged card is not imported again, but a deleted one is', async () => {
  const [mother, child] = await bringIn([MOTHER, CHILD]);
  await owner.call('client.update', {
    id: mother.id,
    changes: {fullName: 'Kissné Éva', phone: null},
    seen: MOTHER,
  });
  await owner.call('client.merge', {id: child.id, intoId: mother.id});
  expect(await bringIn([MOTHER, CHILD])).toEqual([]);
  expect(
    await bringIn([
      {...MOTHER, warning: 'PPD'},
      {...CHILD, warning: 'latex'},
    ]),
  ).toMatchObject([{id: mother.id, warning: 'PPD; latex'}]);

  await owner.call('client.delete', {id: mother.id});
  const [again] = await bringIn([MOTHER, CHILD]);
  expect(await cardsOf(salon)).toMatchObject([MOTHER, CHILD]);

  const [elsewhere] = await bringIn([MOTHER], (await openSalon(server)).owner);
  expect(new Set([mother.id, again.id, elsewhere.id]).size).toBe(3);
});

test('what a file adds to a card is written after her own words, and only once', async () => {
  await salon.addClient({
    ...MOTHER,
    notes: 'Teát kér',
    email: 'eva@example.com',
  });
  const row = {
    ...MOTHER,
    fullName: 'eva torok',
    email: 'regi@example.com',
    warning: 'PPD',
    notes: '7.1 + 6%',
  };
  await bringIn([row]);
  expect(await bringIn([row])).toEqual([]);
  expect(await cardsOf(salon)).toMatchObject([
    {
      ...MOTHER,
      email: 'eva@example.com',
      warning: 'PPD',
      notes: 'Teát kér\n7.1 + 6%\nregi@example.com',
    },
  ]);
});

test('a bar or an opt-out spreads to all the cards of a number', async () => {
  await salon.addClient({...MOTHER, smsOptIn: false});
  await bringIn([MOTHER, {...CHILD, barredOnline: true}]);
  const rules = {smsOptIn: false, barredOnline: true, notes: ''};
  expect(await cardsOf(salon)).toMatchObject([rules, rules]);
});

test('exported clients import back unchanged, whatever their text', async () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...[
        '=1+1',
        '+36',
        '-2',
        '@A1',
        "'",
        '"',
        ';',
        ',',
        '\n',
        '\t',
        '  ',
        '<b>&amp;',
      ],
      ...[
        '_x0041_',
        '_x005F_',
        '\uffff',
        '0012',
        '1E5',
        'Név',
        'igen',
        'dr.',
        'őű',
        '💇‍♀️',
      ],
    ),
    fc.string({unit: 'binary', maxLength: 2}),
  );
  const text = fc.array(piece, {maxLength: 4}).map(pieces => pieces.join(''));
  const typed = fc.record({
    fullName: text,
    shortName: text,
    email: fc.constantFrom(null, "o'b+1@example.com"),
    warning: text,
    preferences: text,
    notes: text,
    smsOptIn: fc.boolean(),
    barredOnline: fc.boolean(),
  });
  const phones = n => [
    null,
    `+3630200${1000 + n}`,
    `+361234${1000 + n}`,
    `+43664123${1000 + n}`,
  ];
  const cards = uniqBy(
    fc
      .sample(typed, {seed: 6, numRuns: 240})
      .flatMap(
        (card, n) =>
          cardDetails.safeParse({...card, phone: phones(n)[n % 4]}).data ?? [],
      ),
    identityOf,
  );
  await bringIn(cards);
  await owner.call('client.delete', {id: (await salon.addClient()).id});

  const file = await owner.call('export.clients', {});
  const values = (await recordsOf(file)).flatMap(Object.values);
  expect(values.filter(value => typeof value !== 'string')).toEqual([]);

  const {rows} = await preview(file.base64);
  const other = await openSalon(server);
  await bringIn(
    review(rows, []).map(({card}) => card),
    other.owner,
  );
  expect(cards.length).toBeGreaterThan(150);
  expect(await cardsOf(other)).toEqual(await cardsOf(salon));
  expect(
    review(rows, cards).filter(({verdict}) => verdict !== 'known'),
  ).toEqual([]);
});

test('an export too large to import comes in files that are not', async () => {
  const notes = n => `${n}`.padEnd(10_000, '"');
  await bringIn(range(130).map(n => ({fullName: 'Kiss Éva', notes: notes(n)})));
  const first = await owner.call('export.clients', {});
  const second = await owner.call('export.clients', {after: first.next});
  const rows = [
    ...(await preview(first.base64)).rows,
    ...(await preview(second.base64)).rows,
  ];

  expect(second.next).toBeNull();
  expect(
    rows.map(row => parseInt(row.notes, 10)).sort((a, b) => a - b),
  ).toEqual(range(130));
});

test('bookings are exported in order, by year, with real dates and numbers', async () => {
  const guest = await salon.addClient({fullName: '=HYPERLINK("x")'});
  await salon.book({
    clientId: guest.id,
    date: '2028-01-01',
    time: '00:15',
    override: true,
  });
  const gone = await salon.book({time: '14:00'});
  await salon.book({clientId: guest.id, note: '+1 fő'});
  await owner.call('client.delete', {id: gone.clientId});

  expect(
    await recordsOf(await owner.call('export.bookings', {year: 2027})),
  ).toMatchObject([
    {
      Dátum: new Date('2027-03-03'),
      Kezdés: '10:00',
      Vendég: '=HYPERLINK("x")',
      Munkatárs: 'Kovács Rita',
      Szolgáltatások: 'Hajvágás',
      'Ár (Ft)': 6000,
      Állapot: 'Visszaigazolva',
      Megjegyzés: '+1 fő',
    },
    {Vendég: 'Törölt vendég', Állapot: 'Lemondva'},
  ]);
  expect(await owner.call('export.bookings', {})).toMatchObject({
    count: 3,
    next: null,
  });
  expect(await owner.call('export.bookings', {year: 2026})).toMatchObject({
    count: 0,
  });
});
