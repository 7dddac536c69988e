import {pickBy} from 'es-toolkit';
import {createStore} from 'zustand';
import type {SyncedName} from '../../domain/model/synced';
import type {SyncCursor} from '../../domain/syncCursor';

/** A collection without a cursor is fetched afresh. */
export const cursors = createStore<Partial<Record<SyncedName, SyncCursor>>>(
  () => ({}),
);

export const dropCursors = (
  isDropped: (cursor: SyncCursor, name: SyncedName) => boolean,
) =>
  cursors.setState(
    all => pickBy(all, (cursor, name) => !!cursor && !isDropped(cursor, name)),
    true,
  );
