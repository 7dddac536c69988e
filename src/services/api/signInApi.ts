import {FirebaseError} from 'firebase/app';
import {
  onIdTokenChanged,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';
import type {z} from 'zod';
import {backend} from '..';
import type {Identity} from '../../domain/model/identity';
import {membership} from '../../domain/model/staff';
import type {authOperations} from '../../domain/operations/auth';
import {refuse} from '../../domain/refusal';
import {request} from './request';

type Watcher = {
  next: (identity: Identity | null) => void;
  /** She is signed in, but her token has run out and cannot be renewed now. */
  unconfirmed: (uid: string) => void;
};

type Verified = z.output<typeof authOperations.verifyCode.result>;

const unreachable = () => refuse('unreachable');

const isAccountGone = (error: unknown) =>
  error instanceof FirebaseError && error.code === 'auth/invalid-refresh-token';

export const signInApi = {
  requestCode: (contact: string) => request('requestCode', {contact}),

  verifyCode: (contact: string, code: string) =>
    request<Verified>('verifyCode', {contact, code}),

  signIn: (token: string) =>
    signInWithCustomToken(backend().auth, token).catch(unreachable),

  signOut: () => signOut(backend().auth),

  /** Fetches a token with today's claims, which `watch` then reports. */
  async refresh() {
    const {auth} = backend();
    await auth.currentUser
      ?.getIdToken(true)
      .catch((error: unknown) =>
        isAccountGone(error) ? signOut(auth) : unreachable(),
      );
  },

  watch({next, unconfirmed}: Watcher) {
    const {auth} = backend();
    async function report(user: User) {
      const {uid} = user;
      const token = await user.getIdTokenResult().catch(() => null);
      if (auth.currentUser?.uid !== uid) return;
      if (!token) unconfirmed(uid);
      else
        next({
          uid,
          membership: membership.safeParse(token.claims).data ?? null,
        });
    }
    return onIdTokenChanged(auth, user => {
      if (user) void report(user);
      else next(null);
    });
  },
};
