import {useMemo} from 'react';
import {
  guestMatcher,
  type ListFilter,
  passes,
} from '../../domain/diary/listFilter';
import {beforeCursor} from '../../domain/diary/listPaging';
import {can} from '../../domain/permissions';
import {MAX_IN_VALUES} from '../../domain/queryLimits';
import {useSalonStore} from '../../store/salonStore';
import {useClientSearch} from '../clients/useClientSearch';
import {useMe} from '../team/useTeam';
import {useBookingPages} from './useBookingPages';

/** The bookings that pass a filter and a search, as far as they have been fetched. */
export function useBookingList(filter: ListFilter, query: string) {
  const me = useMe();
  const held = useSalonStore(state => state.bookings);
  const cards = useSalonStore(state => state.clients);
  const found = useClientSearch(query);
  const clientIds = useMemo(() => found.map(({id}) => id), [found]);

  const hasEveryCard = can(me, 'manageClients') || !can(me, 'seeAllBookings');
  const asksByClient =
    query !== '' &&
    hasEveryCard &&
    found.length > 0 &&
    found.length <= MAX_IN_VALUES;
  const pages = useBookingPages(
    filter,
    asksByClient
      ? {clientIds}
      : {staffId: filter.staffId, statuses: filter.statuses},
  );

  const matching = useMemo(() => {
    const isGuest = guestMatcher(query, new Set(clientIds), cards);
    return [...held.values()].filter(
      booking => passes(booking, filter) && isGuest(booking),
    );
  }, [held, cards, filter, query, clientIds]);

  // Without the server, all that the device has is better than nothing.
  const bookings =
    pages.cursor && !pages.failure
      ? matching.filter(beforeCursor(pages.cursor))
      : matching;
  return {...pages, bookings};
}
