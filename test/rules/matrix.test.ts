import {randomUUID} from 'node:crypto';
import {filterAsync, mapValues} from 'es-toolkit';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  collection,
  collectionGroup,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  documentId,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import {MEMBERS, NOBODY, TEAM} from '../support/callers';
import {READERS} from '../support/collections';
import {applyRules} from '../support/rules';

const projectId = `demo-${randomUUID().slice(0, 18)}`;

/** The id of the salon, and of one document in every other collection. */
const ID = 'tincs';
const SALON = `salons/${ID}`;

const token = (sub, claims?) => ({
  sub,
  salonId: ID,
  staffId: sub,
  role: 'owner',
  ...claims,
});

const record = (id, fields?) => ({
  id,
  userId: id,
  status: 'active',
  ...MEMBERS.owner,
  ...fields,
});

/** Each token claims all it can, so that only the stored record tells them apart. */
const TOKENS = {
  ...mapValues(MEMBERS, (_, name) => token(name)),
  invited: token('invited'),
  removed: token('removed'),
  'owner of another salon': token('rival', {salonId: 'other'}),
  // A salon chooses its members' ids, and those of any other are public.
  'namesake in another salon': token('namesake', {
    salonId: 'other',
    staffId: 'owner',
  }),
  'account with no salon': {sub: 'newcomer'},
  // Firestore itself would not even accept its signature.
  guest: {sub: '+36301234567', aud: ID},
  'signed out': undefined,
};
const EVERYONE = Object.keys(TOKENS);
const SIGNED_IN = EVERYONE.filter(name => TOKENS[name]);
const STAFF_IDS = [...TEAM, 'invited', 'removed', 'rival'];

const pathOf = name => name.replaceAll('*', ID);
const ofColleague = {staffId: 'colleague', staffIds: ['colleague']};

const DOCUMENTS = [
  ...Object.keys(READERS).map(name => [`${pathOf(name)}/${ID}`, ofColleague]),
  ...['clients', 'inbox'].map(name => [
    `${SALON}/${name}/deleted`,
    {...ofColleague, deleted: true},
  ]),
  ...TEAM.map(id => [`${SALON}/staff/${id}`, record(id, MEMBERS[id])]),
  ...['invited', 'removed'].map(id => [
    `${SALON}/staff/${id}`,
    record(id, {status: id}),
  ]),
  ['salons/other/staff/rival', record('rival')],
  ['salons/other/staff/owner', record('owner', {userId: 'namesake'})],
  ...STAFF_IDS.flatMap(id => [
    [`${SALON}/bookings/${id}`, {staffId: id}],
    [`${SALON}/absenceReasons/${id}`, {staffId: id}],
    [`${SALON}/inbox/${id}`, {staffId: id}],
    [`${SALON}/inbox/${id}_deleted`, {staffId: id, deleted: true}],
    [`${SALON}/clients/${id}`, {staffIds: ['colleague', id]}],
    [`${SALON}/clients/${id}_deleted`, {staffIds: [id], deleted: true}],
    [`${SALON}/clients/${id}/photos/${id}`, {caption: ''}],
  ]),
];

function connect(mockUserToken) {
  const db = getFirestore(initializeApp({projectId}, randomUUID()));
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(db, host, Number(port), {mockUserToken});
  return db;
}

const pastTheRules = connect('owner');
const databases = mapValues(TOKENS, connect);

beforeAll(async () => {
  // The SDK logs each refusal.
  setLogLevel('silent');
  await applyRules(projectId);
  const batch = writeBatch(pastTheRules);
  for (const [path, fields] of DOCUMENTS)
    batch.set(doc(pastTheRules, path), fields);
  await batch.commit();
});

afterAll(() =>
  Promise.all(
    [pastTheRules, ...Object.values(databases)].map(({app}) => deleteApp(app)),
  ),
);

const isAllowed = request =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

/** Has everyone try, and names those whom the rules let through. */
const whoCan = attempt =>
  filterAsync(EVERYONE, name => {
    const {sub = 'owner', staffId = 'owner'} = TOKENS[name] ?? {};
    return isAllowed(attempt(databases[name], {uid: sub, staffId}));
  });

const whoCanWrite = async pathFor => ({
  create: await whoCan((db, me) =>
    setDoc(doc(db, `${pathFor(me)}_new`), {
      staffId: me.staffId,
      staffIds: [me.staffId],
    }),
  ),
  update: await whoCan((db, me) =>
    updateDoc(doc(db, pathFor(me)), {read: true}),
  ),
  delete: await whoCan((db, me) => deleteDoc(doc(db, pathFor(me)))),
});

const ONLY_THE_SERVER = {create: NOBODY, update: NOBODY, delete: NOBODY};

test.each(Object.entries(READERS))(
  '%s is read by those listed, and written by the server alone',
  async (name, readers) => {
    const path = pathOf(name);
    expect({
      get: await whoCan(db => getDoc(doc(db, path, ID))),
      list: await whoCan(db => getDocs(collection(db, path))),
      acrossSalons: await whoCan(db =>
        getDocs(collectionGroup(db, path.split('/').at(-1))),
      ),
      ...(await whoCanWrite(() => `${path}/${ID}`)),
    }).toEqual({
      get: readers,
      list: name === 'salons' ? NOBODY : readers,
      acrossSalons: NOBODY,
      ...ONLY_THE_SERVER,
    });
  },
);

test.each([
  ['bookings', id => [where('staffId', '==', id)]],
  ['absenceReasons', id => [where('staffId', '==', id)]],
  ['inbox', id => [where('staffId', '==', id)]],
  ['clients', id => [where('staffIds', 'array-contains', id)]],
  ['clients/*/photos', () => []],
])(
  'each member reads her own %s, and cannot write them',
  async (name, ownPart) => {
    const folder = ({staffId}) => `${SALON}/${name.replace('*', staffId)}`;
    const own = me => `${folder(me)}/${me.staffId}`;
    expect({
      get: await whoCan((db, me) => getDoc(doc(db, own(me)))),
      list: await whoCan((db, me) =>
        getDocs(query(collection(db, folder(me)), ...ownPart(me.staffId))),
      ),
      ...(await whoCanWrite(own)),
    }).toEqual({get: TEAM, list: TEAM, ...ONLY_THE_SERVER});
  },
);

test.each(['clients', 'inbox'])(
  'a tombstone in %s is for those who could read the record',
  async name => {
    const read = id => (db, me) => getDoc(doc(db, SALON, name, id(me)));
    expect(await whoCan(read(me => `${me.staffId}_deleted`))).toEqual(TEAM);
    expect(await whoCan(read(() => 'deleted'))).toEqual(
      READERS[`salons/*/${name}`],
    );
  },
);

test.each([
  ['salons', () => ID],
  ['users', me => me.uid],
])('nobody queries %s, not even for her own', async (name, idOf) => {
  expect(
    await whoCan((db, me) =>
      getDocs(query(collection(db, name), where(documentId(), '==', idOf(me)))),
    ),
  ).toEqual(NOBODY);
});

test('the other salon is open to its own members alone', async () => {
  expect(
    await whoCan(db => getDocs(collection(db, 'salons/other/staff'))),
  ).toEqual(['owner of another salon', 'namesake in another salon']);
});

test.each([
  ['a role', me => `${SALON}/staff/${me.staffId}`, {role: 'owner'}],
  [
    'a permission',
    me => `${SALON}/staff/${me.staffId}`,
    {permissions: {viewRevenue: true}},
  ],
  [
    'a membership',
    me => `accounts/${me.uid}`,
    {membership: {salonId: ID, staffId: 'owner'}},
  ],
  ['an SMS allowance', () => `${SALON}/usage/allowance`, {segments: 1_000_000}],
])('nobody gives herself %s', async (_, pathFor, fields) => {
  expect(
    await whoCan((db, me) =>
      setDoc(doc(db, pathFor(me)), fields, {merge: true}),
    ),
  ).toEqual(NOBODY);
});

test('a user reads and writes her own theme, and nothing else', async () => {
  const own = (db, {uid}) => doc(db, 'users', uid);
  const saving = fields => (db, me) => setDoc(own(db, me), fields);
  const expectOnlyThemes = async () => {
    for (const fields of [
      {},
      {theme: 'pink'},
      {theme: ['dark']},
      {theme: 'dark', role: 'owner'},
    ]) {
      expect([fields, await whoCan(saving(fields))]).toEqual([fields, NOBODY]);
    }
  };
  const savingTheOwners = db => setDoc(doc(db, 'users/owner'), {theme: 'dark'});

  await expectOnlyThemes();
  expect(
    await whoCan(db => setDoc(doc(db, 'users/absent'), {theme: 'dark'})),
  ).toEqual(NOBODY);
  for (const theme of ['system', 'light', 'dark']) {
    expect(await whoCan(saving({theme}))).toEqual(SIGNED_IN);
  }
  await expectOnlyThemes();
  expect(await whoCan(savingTheOwners)).toEqual(['owner']);
  expect(await whoCan((db, me) => getDoc(own(db, me)))).toEqual(SIGNED_IN);
  expect(await whoCan((db, me) => deleteDoc(own(db, me)))).toEqual(NOBODY);
});
