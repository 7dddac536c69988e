import {attempt} from 'es-toolkit';
import {useLayoutEffect, useState} from 'preact/hooks';
import type {Sent} from '../bookOnce';
import {usePage} from './usePage';

export type Session = {
  fullName: string;
  phone: string;
  smsOptIn: boolean;
  codeSent?: {phone: string; at: number};
  verified?: {phone: string; token: string};
  sent?: Sent;
  /** Of the latest booking. */
  link?: string;
};

const BLANK: Session = {fullName: '', phone: '', smsOptIn: true};

/**
 * What must outlive a reload but has no place in an address. A browser that
 * blocks storage throws, and then only the reload forgets.
 */
export function useSession() {
  const key = `szalonka:${usePage().salon.slug}`;
  const [session, setSession] = useState<Session>();

  useLayoutEffect(() => {
    const [, stored] = attempt(
      () => JSON.parse(sessionStorage.getItem(key) ?? '{}') as Partial<Session>,
    );
    setSession({...BLANK, ...stored});
  }, [key]);

  useLayoutEffect(() => {
    if (session) {
      attempt(() => sessionStorage.setItem(key, JSON.stringify(session)));
    }
  }, [key, session]);

  return {
    isRestored: session !== undefined,
    session: session ?? BLANK,
    remember: (changes: Partial<Session>) =>
      setSession(before => ({...BLANK, ...before, ...changes})),
  };
}
