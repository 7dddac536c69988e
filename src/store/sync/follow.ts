import {SYNCED_NAMES, type SyncedName} from '../../domain/model/synced';
import {Refusal} from '../../domain/refusal';
import {viewOf} from '../../domain/syncWindow';
import {MINUTE_MS} from '../../domain/time';
import {syncApi} from '../../services/api/syncApi';
import {useConnectionStore} from '../connectionStore';
import {receive, useSalonStore} from '../salonStore';
import type {Round} from './fillWindow';

/** Stamps are not in commit order, so listening starts a little early. */
const OVERLAP_MS = 2 * MINUTE_MS;

/** Listens until the member's view changes; fails when the server is lost. */
export function follow({me, databaseTime, cursors, signal}: Round) {
  const stops: (() => void)[] = [];
  const awaited = new Set<SyncedName | 'salon'>([...SYNCED_NAMES, 'salon']);

  function caughtUp(name: SyncedName | 'salon') {
    if (!awaited.delete(name) || awaited.size > 0) return;
    useSalonStore.setState({isReady: true});
    useConnectionStore.setState({status: 'online'});
  }

  return new Promise<unknown>((resolve, reject) => {
    if (signal.aborted) {
      resolve(null);
      return;
    }
    const lost = () => reject(new Refusal('unreachable'));
    signal.addEventListener('abort', resolve);
    stops.push(
      () => signal.removeEventListener('abort', resolve),
      useSalonStore.subscribe(({staff}) => {
        const now = staff.get(me.id);
        if (now && now.updatedAt > me.updatedAt && viewOf(now) !== viewOf(me)) {
          resolve(null);
        }
      }),
      syncApi.watchSalon(me, {
        next(salon) {
          useSalonStore.setState({salon});
          caughtUp('salon');
        },
        lost,
      }),
      ...SYNCED_NAMES.map(name =>
        syncApi.watchChanges(me, name, (cursors[name] ?? 0) - OVERLAP_MS, {
          next({records, latest, isComplete}) {
            receive(name, records);
            if (!isComplete) return;
            cursors[name] = Math.max(cursors[name] ?? 0, databaseTime, latest);
            caughtUp(name);
          },
          lost,
        }),
      ),
    );
  }).finally(() => stops.forEach(stop => stop()));
}
