import type {QueryFilters} from '@tanstack/react-query';
import type {Staff} from '../../domain/model/staff';
import {canSeeClient, canSeeColumn} from '../../domain/permissions';
import {scopeOf} from '../../domain/syncCursor';
import {viewOf} from '../../domain/syncWindow';
import {canManageAbsences} from '../../domain/team/access';
import {queryClient} from '../queryClient';
import {keepOnly, useSalonStore} from '../salonStore';
import {dropCursors} from './cursors';

/** What the screens have asked of the server under the present view. */
export function serverQueries(): QueryFilters {
  const {view} = useSalonStore.getState();
  return {predicate: ({queryKey}) => queryKey.at(-1) === view};
}

/** Drops what she may no longer see, without waiting for the network. */
export function adoptView(me: Staff) {
  const view = viewOf(me);
  if (view === useSalonStore.getState().view) return;
  queryClient.removeQueries(serverQueries());
  dropCursors(({scope}, name) => scope !== scopeOf(me, name));
  useSalonStore.setState({view});
  keepOnly('bookings', ({staffId}) => canSeeColumn(me, staffId));
  keepOnly('absenceReasons', ({staffId}) => canManageAbsences(me, staffId));
  keepOnly('clients', card => canSeeClient(me, card));
}
