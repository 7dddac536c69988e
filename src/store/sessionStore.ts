import {isEqual} from 'es-toolkit';
import {create} from 'zustand';
import type {InvitationOutcome} from '../domain/operations/auth';
import {type Identity, signInApi} from '../services/api/signInApi';
import {queryClient} from './queryClient';
import {forgetSalon} from './salonStore';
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

/** Keeps the device's copy that of whoever is signed in. Returns its stop. */
export function startSession() {
  let stopSync: (() => void) | undefined;
  const stopWatching = signInApi.watch(identity => {
    if (isEqual(identity, useSessionStore.getState().identity)) return;
    stopSync?.();
    forgetSalon();
    queryClient.clear();
    useSessionStore.setState({identity});
    stopSync = identity?.membership ? startSync() : undefined;
  });
  return () => {
    stopWatching();
    stopSync?.();
  };
}

export const signOut = () => signInApi.signOut();
