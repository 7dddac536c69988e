import {isEqual} from 'es-toolkit';
import {SYNCED_NAMES, type SyncedName} from '../../domain/model/synced';
import {
  advanced,
  cursorAt,
  isOutdated,
  isUnsettled,
  listensFrom,
  OVERLAP_MS,
} from '../../domain/syncCursor';
import {inTime} from '../../services/api/reach';
import {syncApi} from '../../services/api/syncApi';
import {keepListed, receive, useSalonStore} from '../salonStore';
import {cursors, dropCursors} from './cursors';
import {fillWindow} from './fillWindow';
import {during, type Round} from './round';

/** A listener that reconnects is billed again for all that it matches. */
const COSTLY_ANSWER = 100;

/** This is also the listener that notices when the server is lost. */
const followSalon = ({me, signal, fail}: Round) =>
  new Promise<void>(caughtUp =>
    during(signal, () =>
      syncApi.watchSalon(me, {
        next(salon) {
          const isNews = !isEqual(salon, useSalonStore.getState().salon);
          if (isNews) useSalonStore.setState({salon});
          caughtUp();
        },
        fail,
      }),
    ),
  );

/** Keeps a cursor's burst only if the server still has just the same. */
async function startingPoint({me}: Round, name: SyncedName) {
  const cursor = cursors.getState()[name] ?? cursorAt(me, name, 0);
  const {since, burst} = cursor;
  if (!burst) return cursor;
  const checksum = await syncApi.checksum(me, name, since, burst.until);
  return checksum === burst.checksum ? cursor : {...cursor, burst: null};
}

async function followCollection(round: Round, name: SyncedName) {
  const {me, databaseTime, signal, renewWithin, fail} = round;
  const start = await startingPoint(round, name);
  await new Promise<void>(caughtUp =>
    during(signal, () =>
      syncApi.watchChanges(me, name, listensFrom(start), {
        next({records, stamps}) {
          receive(name, records);
          if (!cursors.getState()[name]) keepListed(name, stamps);
          cursors.setState({[name]: advanced(start, stamps, databaseTime)});
          if (
            stamps.length > COSTLY_ANSWER ||
            isUnsettled(start, databaseTime)
          ) {
            renewWithin(OVERLAP_MS);
          }
          caughtUp();
        },
        fail,
      }),
    ),
  );
}

/** Resolves once the copy is whole, and keeps it so until the round ends. */
export async function follow(round: Round) {
  await inTime(followSalon(round));
  dropCursors(cursor => isOutdated(cursor, round.databaseTime));
  await fillWindow(round);
  await Promise.all(SYNCED_NAMES.map(name => followCollection(round, name)));
}
