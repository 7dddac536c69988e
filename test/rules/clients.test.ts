import {randomUUID} from 'node:crypto';
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {applyRules} from '../support/rules';

const member = (id, manageClients, status = 'active') => ({
  id,
  userId: id,
  status,
  permissions: {manageClients},
});

const DOCUMENTS = {
  'staff/rita': member('rita', true),
  'staff/anna': member('anna', false),
  'staff/gone': member('gone', true, 'removed'),
  'clients/own': {staffIds: ['anna', 'gone']},
  'clients/own/photos/p': {caption: ''},
  'clients/other': {staffIds: ['rita']},
  'clients/other/photos/q': {caption: ''},
  'clients/deleted': {deleted: true, staffIds: ['anna']},
  'photoFiles/p': {jpeg: ''},
};

let rules;
beforeAll(async () => {
  setLogLevel('silent');
  rules = await applyRules(`demo-${randomUUID().slice(0, 18)}`);
  await rules.withSecurityRulesDisabled(async server => {
    const db = server.firestore();
    for (const [path, fields] of Object.entries(DOCUMENTS)) {
      await db.doc(`salons/s/${path}`).set(fields);
    }
  });
});
afterAll(() => rules.cleanup());

const salonAs = staffId =>
  rules
    .authenticatedContext(staffId, {salonId: 's', staffId})
    .firestore()
    .doc('salons/s');

test.each([
  ['anna', 'own', true],
  ['anna', 'other', false],
  ['rita', 'own', true],
  ['gone', 'own', false],
])('%s may read the card "%s" and its thumbnails: %s', async (who, id, may) => {
  const card = salonAs(who).collection('clients').doc(id);
  const check = may ? assertSucceeds : assertFails;
  await check(card.get());
  await check(card.collection('photos').get());
});

test('a member lists her own cards with their tombstones, and no others', async () => {
  const cards = salonAs('anna').collection('clients');
  await assertFails(cards.get());
  const {docs} = await cards.where('staffIds', 'array-contains', 'anna').get();
  expect(docs.map(({id}) => id)).toEqual(['deleted', 'own']);
});

test('only the server writes cards and photos, or reads a large copy', async () => {
  const salon = salonAs('rita');
  const card = salon.collection('clients').doc('own');
  const file = salon.collection('photoFiles').doc('p');
  await assertFails(file.get());
  await assertFails(salon.firestore.collectionGroup('photos').get());
  for (const ref of [card, card.collection('photos').doc('p'), file]) {
    await assertFails(ref.set({caption: 'x'}, {merge: true}));
    await assertFails(ref.delete());
  }
});
