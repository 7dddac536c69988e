import {randomUUID} from 'node:crypto';
import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteDoc, doc, getDoc, setDoc, setLogLevel} from 'firebase/firestore';
import {startingPermissions} from '../../src/domain/permissions';
import {applyRules} from '../support/rules';

const OWNER = 'salons/tincs/staff/rita';

let rules, db;

beforeAll(async () => {
  // The SDK logs each refused write.
  setLogLevel('silent');
  rules = await applyRules(`demo-${randomUUID().slice(0, 18)}`);
  await rules.withSecurityRulesDisabled(server =>
    setDoc(doc(server.firestore(), OWNER), {
      id: 'rita',
      userId: 'uid',
      role: 'owner',
      status: 'active',
      permissions: startingPermissions('owner'),
    }),
  );
  const claims = {salonId: 'tincs', staffId: 'rita'};
  db = rules.authenticatedContext('uid', claims).firestore();
  await assertSucceeds(getDoc(doc(db, OWNER)));
});

afterAll(() => rules.cleanup());

test.each([
  'salons/tincs/usage/allowance',
  'salons/tincs/usage/2027-03',
  'salons/tincs/notifications/any',
  'limits/any',
])('not even the owner can read or write %s', async path => {
  await assertFails(getDoc(doc(db, path)));
  await assertFails(setDoc(doc(db, path), {segments: 1_000_000, count: 0}));
  await assertFails(deleteDoc(doc(db, path)));
});
