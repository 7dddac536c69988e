import {onIdTokenChanged, signInWithCustomToken, signOut} from 'firebase/auth';
import type {z} from 'zod';
import {backend} from '..';
import {type Membership, membership} from '../../domain/model/staff';
import type {authOperations} from '../../domain/operations/auth';
import {refuse} from '../../domain/refusal';
import {request} from './request';

export type Identity = {uid: string; membership: Membership | null};

type Verified = z.output<typeof authOperations.verifyCode.result>;

const unreachable = () => refuse('unreachable');

export const signInApi = {
  requestCode: (contact: string) => request('requestCode', {contact}),

  verifyCode: (contact: string, code: string) =>
    request<Verified>('verifyCode', {contact, code}),

  signIn: (token: string) =>
    signInWithCustomToken(backend().auth, token).catch(unreachable),

  signOut: () => signOut(backend().auth),

  /** Fetches a token with today's claims, which `watch` then reports. */
  async refresh() {
    await backend().auth.currentUser?.getIdToken(true).catch(unreachable);
  },

  watch: (listener: (identity: Identity | null) => void) =>
    onIdTokenChanged(backend().auth, user => {
      if (!user) {
        listener(null);
        return;
      }
      void user.getIdTokenResult().then(({claims}) =>
        listener({
          uid: user.uid,
          membership: membership.safeParse(claims).data ?? null,
        }),
      );
    }),
};
