import {create} from 'zustand';
import type {Instant} from '../domain/salonClock';

type ConnectionState = {
  /** When it is `failing`, the server answers but the copy cannot follow it. */
  status: 'connecting' | 'online' | 'offline' | 'failing';
  /** Whether the copy has stood still for long enough to be worth saying. */
  isOutage: boolean;
  /** When the server last confirmed the copy, on the device's clock. */
  lastSyncedAt: Instant | null;
};

const BLIP_MS = 3000;

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  isOutage: false,
  lastSyncedAt: null,
}));

let blip: ReturnType<typeof setTimeout> | undefined;

export function setConnection(status: ConnectionState['status']) {
  if (status === useConnectionStore.getState().status) return;
  clearTimeout(blip);
  useConnectionStore.setState({status, isOutage: false});
  if (status === 'offline' || status === 'failing') {
    blip = setTimeout(
      () => useConnectionStore.setState({isOutage: true}),
      BLIP_MS,
    );
  }
}

export const markSynced = () =>
  useConnectionStore.setState({lastSyncedAt: Date.now()});
