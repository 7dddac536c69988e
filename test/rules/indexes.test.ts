import {AggregateField} from 'firebase-admin/firestore';
import {SYNCED_NAMES} from '../../src/domain/model/synced';
import {seesOwnPartOf} from '../../src/domain/permissions';
import {MEMBERS} from '../support/callers';
import {startServer} from '../support/server';

test('a server that stops names each missing index, TTL policy and collection', async () => {
  const server = await startServer();
  await server.db
    .collection('salons/s/staff')
    .where('role', '==', 'staff')
    .orderBy('name')
    .get();
  await server.db.doc('salons/s/vouchers/v').set({purgeAt: new Date()});
  await server.db.doc('codes/c').set({purgeAt: Date.now()});

  const {message} = await server.stop().catch(error => error);
  expect(message.split('\n')).toEqual([
    'firestore.indexes.json lacks COLLECTION staff: role ASCENDING, name ASCENDING',
    'No TTL policy purges codes',
    'No TTL policy purges salons/*/vouchers',
    'test/support/collections.ts lacks salons/*/vouchers',
  ]);
});

// A device asks for a checksum only after a burst, which few tests bring about.
test("each synced collection has the indexes for a device's listener and checksum", async () => {
  const server = await startServer();
  for (const name of SYNCED_NAMES) {
    const all = server.db
      .collection(`salons/s/${name}`)
      .where('syncedAt', '>', new Date(0));
    const own =
      name === 'clients'
        ? all.where('staffIds', 'array-contains', 'me')
        : all.where('staffId', '==', 'me');
    for (const me of [MEMBERS.owner, MEMBERS.member]) {
      const changes = name === 'inbox' || seesOwnPartOf(me, name) ? own : all;
      await changes.get();
      await changes
        .aggregate({checksum: AggregateField.sum('updatedAt')})
        .get();
    }
  }
  await expect(server.stop()).resolves.toBeUndefined();
});
