import {useMemo, useSyncExternalStore} from 'react';
import {toLocal} from '../domain/salonClock';
import {MINUTE_MS} from '../domain/time';

// Short, so that the time is soon right again when a phone wakes.
const CHECK_EVERY_MS = 5000;

function onTick(listener: () => void) {
  const timer = setInterval(listener, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const today = () => toLocal(Date.now()).date;

/** The salon's date and minute. Renders again each minute. */
export function useNow() {
  const instant = useSyncExternalStore(onTick, thisMinute);
  return useMemo(() => ({instant, ...toLocal(instant)}), [instant]);
}

/** The salon's date. Renders again at its midnight. */
export const useToday = () => useSyncExternalStore(onTick, today);
