import {isEqual} from 'es-toolkit';
import {create} from 'zustand';
import type {Identity} from '../domain/model/identity';
import type {InvitationOutcome} from '../domain/operations/auth';
import {signInApi} from '../services/api/signInApi';
import {lastSession} from '../services/storage/lastSession';
import {mirror, type SalonCopy} from '../services/storage/mirror';
import {discardCopy, showCopy} from './sync/copy';
import {during} from './sync/round';
import {startSync} from './sync/startSync';

type SessionState = {
  /** Undefined until it has been restored, null when signed out. */
  identity: Identity | null | undefined;
  /** What became of an invitation at the latest sign-in. */
  invitation: InvitationOutcome | null;
};

export const useSessionStore = create<SessionState>(() => ({
  identity: undefined,
  invitation: null,
}));

let stopSync: (() => void) | undefined;
let isSigningOut = false;

/** Hands the device over, with her own copy of the salon or with nothing. */
function enter(identity: Identity | null, copy?: SalonCopy | null) {
  stopSync?.();
  if (copy) showCopy(copy);
  else void discardCopy();
  useSessionStore.setState({identity});
  stopSync = identity?.membership ? startSync(identity) : undefined;
}

/**
 * Acts at once, although Firebase may first be waiting for a dead connection.
 * If the app is closed meanwhile, the next start finishes the job.
 */
export async function signOut() {
  isSigningOut = true;
  void lastSession.write('signingOut');
  enter(null);
  try {
    await signInApi.signOut();
    void lastSession.write(null);
  } finally {
    isSigningOut = false;
  }
}

const followSignIn = () =>
  signInApi.watch({
    next(identity) {
      const present = useSessionStore.getState().identity;
      if (isSigningOut || isEqual(identity, present)) return;
      void lastSession.write(identity);
      enter(identity);
    },
    unconfirmed(uid) {
      if (useSessionStore.getState().identity?.uid !== uid) enter(null);
    },
  });

/** Opens as the app was left, without a word from the network. */
async function resume(signal: AbortSignal) {
  const last = await lastSession.read();
  if (last === 'signingOut') {
    void signOut();
  } else if (last) {
    const copy = await mirror.read(last);
    if (!signal.aborted) enter(last, copy);
  }
  during(signal, followSignIn);
}

/** Keeps the device's copy that of whoever is signed in. Returns its stop. */
export function startSession() {
  const session = new AbortController();
  void resume(session.signal);
  return () => {
    session.abort();
    stopSync?.();
  };
}
