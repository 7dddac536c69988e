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
