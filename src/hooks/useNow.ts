import {useMemo, useSyncExternalStore} from 'react';
import {toLocal} from '../domain/salonClock';
import {MINUTE_MS} from '../domain/time';

// Short, so that the time is soon right again when a phone wakes.
const CHECK_EVERY_MS = 5000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer for all, so that a new minute is one render. */
function onTick(listener: () => void) {
  if (listeners.size === 0) {
    timer = setInterval(
      () => listeners.forEach(each => each()),
      CHECK_EVERY_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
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
