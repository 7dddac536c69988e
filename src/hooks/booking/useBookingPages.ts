import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {firstCursor, nextCursor} from '../../domain/diary/listPaging';
import type {DateRange} from '../../domain/time';
import {errorText} from '../../i18n/errorText';
import {diaryApi, type Narrowing} from '../../services/api/diaryApi';
import {useConnectionStore} from '../../store/connectionStore';
import {receiveFetched, useSalonStore} from '../../store/salonStore';
import {useMe} from '../team/useTeam';

/**
 * Brings bookings from outside the synced window into the store, where they
 * stay live: the first page at once, and more for as long as `wantsMore`.
 */
export function useBookingPages(
  dates: DateRange,
  narrowing: Narrowing,
  wantsMore = false,
) {
  const me = useMe();
  const view = useSalonStore(state => state.view);
  const held = useSalonStore(state => state.window);
  const first = firstCursor(dates, held);
  const isOffline = useConnectionStore(({status}) => status === 'offline');

  const {data, error, isFetching, hasNextPage, fetchNextPage} =
    useInfiniteQuery({
      queryKey: ['bookingPages', first, narrowing, held, view],
      initialPageParam: first,
      async queryFn({pageParam: cursor}) {
        if (!cursor) return null;
        const page = await receiveFetched(diaryApi.page(me, narrowing, cursor));
        return nextCursor(cursor, page);
      },
      getNextPageParam: cursor => cursor,
      enabled: !!first && !isOffline,
      staleTime: Infinity,
    });

  const loadsOn = wantsMore && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (loadsOn) void fetchNextPage();
  }, [loadsOn, data, fetchNextPage]);

  const cursor = data ? (data.pages.at(-1) ?? null) : first;
  const problem = isOffline ? 'needs_connection' : error;
  return {
    /** Null once there is nothing left to fetch. */
    cursor,
    isLoading: isFetching,
    failure: cursor && problem && errorText(problem),
    loadMore: () => void fetchNextPage({cancelRefetch: false}),
  };
}
