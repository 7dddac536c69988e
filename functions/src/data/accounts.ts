import {FirebaseAuthError} from 'firebase-admin/auth';

import {type Contact, isEmail} from '../../../src/domain/contacts';
import type {Context} from '../context';
import {digest} from '../digest';
import {rootData} from './collections';
import type {Account} from './documents';
import {salonScope} from './salonScope';

const ignoring = (problem: string) => (error: unknown) => {
  if (!(error instanceof FirebaseAuthError && error.code.endsWith(problem))) {
    throw error;
  }
};

const ignoreExisting = ignoring('already-exists');
const ignoreDeleted = ignoring('user-not-found');

/** The account of a contact that has just been proved, made if it is new. */
export async function openAccount(
  {db, auth}: Context,
  contact: Contact,
): Promise<Account> {
  const uid = digest(contact);
  await auth
    .createUser(
      isEmail(contact)
        ? {uid, email: contact, emailVerified: true}
        : {uid, phoneNumber: contact},
    )
    .catch(ignoreExisting);

  const ref = rootData(db).accounts.doc(uid);
  return db.runTransaction(async tx => {
    const stored = (await tx.get(ref)).data();
    const account = stored ?? {uid, contact, membership: null};
    if (!stored) tx.create(ref, account);
    return account;
  });
}

/** Makes the account's next token say what the database says. */
export async function refreshClaims(context: Context, uid: string) {
  const account = await rootData(context.db).accounts.doc(uid).get();
  const membership = account.data()?.membership;
  if (!membership) {
    return context.auth.setCustomUserClaims(uid, null).catch(ignoreDeleted);
  }

  const {read} = salonScope(context, membership.salonId);
  const {role} = await read.member(membership.staffId);
  return context.auth.setCustomUserClaims(uid, {...membership, role});
}

/** Its own document goes last, as a retry needs that to pass the gate. */
export async function deleteAccount({db, auth}: Context, uid: string) {
  await db.collection('users').doc(uid).delete();
  await auth.deleteUser(uid).catch(ignoreDeleted);
  await rootData(db).accounts.doc(uid).delete();
}
