import {throttle} from 'es-toolkit';
import {INBOX_KEPT_MS} from '../../domain/messages/inbox';
import type {Identity} from '../../domain/model/identity';
import {SYNCED_NAMES} from '../../domain/model/synced';
import {isWithin} from '../../domain/time';
import {mirror, type SalonCopy} from '../../services/storage/mirror';
import {useConnectionStore} from '../connectionStore';
import {queryClient} from '../queryClient';
import {asConfirmed, forgetSalon, receive, useSalonStore} from '../salonStore';
import {cursors} from './cursors';

const WRITE_EVERY_MS = 500;

/** Taken in one go, so its cursors never run ahead of its records. */
function copyOf(owner: Identity): SalonCopy | null {
  const state = useSalonStore.getState();
  const {salon, publicUrl, window, view} = state;
  if (!state.isReady || !salon || !window) return null;
  return {
    owner,
    salon,
    publicUrl,
    window,
    view,
    cursors: cursors.getState(),
    lastSyncedAt: useConnectionStore.getState().lastSyncedAt,
    records: {
      staff: [...state.staff.values()],
      services: [...state.services.values()],
      exceptionDays: [...state.exceptionDays.values()],
      absences: [...state.absences.values()],
      absenceReasons: [...state.absenceReasons.values()],
      clients: [...state.clients.values()],
      bookings: [...state.bookings.values()]
        .map(asConfirmed)
        .filter(({date}) => isWithin(date, window)),
      inbox: [...state.inbox.values()].filter(
        ({createdAt}) => createdAt > Date.now() - INBOX_KEPT_MS,
      ),
    },
  };
}

export function showCopy(copy: SalonCopy) {
  const {salon, publicUrl, window, view, lastSyncedAt, records} = copy;
  for (const name of SYNCED_NAMES) receive(name, records[name]);
  cursors.setState(copy.cursors, true);
  useConnectionStore.setState({lastSyncedAt});
  useSalonStore.setState({salon, publicUrl, window, view, isReady: true});
}

/** Writes the mirror shortly after each change. Returns its stop. */
export function keepMirrored(owner: Identity) {
  const save = throttle(
    () => {
      const copy = copyOf(owner);
      if (copy) void mirror.write(copy);
    },
    WRITE_EVERY_MS,
    {edges: ['trailing']},
  );
  const stops = [
    useSalonStore.subscribe(() => save()),
    cursors.subscribe(() => save()),
    () => save.cancel(),
  ];
  return () => stops.forEach(stop => stop());
}

/** Leaves nothing of the salon, in memory or in storage. */
export function discardCopy() {
  forgetSalon();
  cursors.setState({}, true);
  useConnectionStore.setState({lastSyncedAt: null});
  queryClient.clear();
  return mirror.wipe();
}
