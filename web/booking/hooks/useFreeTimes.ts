import {useMemo, useState} from 'preact/hooks';
import {addDays, type DateRange} from '../../../src/domain/daysAndMinutes';
import type {FreeTimes} from '../../../src/domain/guest/freeTimes';
import {useLoaded} from './useLoaded';
import {usePage} from './usePage';

const NEAR_DAYS = 60;

export const firstDayWithRoom = ({days}: FreeTimes, from = '') =>
  Object.keys(days).find(date => date >= from && days[date]?.length);

/**
 * The free times of the next two months in one answer, so that changing day
 * takes no wait. The rest of a long horizon comes when it is needed.
 */
export function useFreeTimes(
  list: ((range: DateRange) => Promise<FreeTimes>) | undefined,
  chosenDate: string,
) {
  const {bookable} = usePage().salon;
  const nearEnd = addDays(bookable.from, NEAR_DAYS);
  const [wantsAll, setWantsAll] = useState(chosenDate > nearEnd);
  const isWhole = wantsAll || bookable.to <= nearEnd;

  const load = useMemo(
    () =>
      list &&
      (async () => {
        if (!isWhole) {
          const near = await list({...bookable, to: nearEnd});
          if (firstDayWithRoom(near)) return {...near, hasMore: true};
        }
        return {...(await list(bookable)), hasMore: false};
      }),
    [list, bookable, nearEnd, isWhole],
  );
  return {
    ...useLoaded(load),
    /** Gives the first of the dates that it adds. */
    loadMore: () => {
      setWantsAll(true);
      return addDays(nearEnd, 1);
    },
  };
}

export type LoadedTimes = ReturnType<typeof useFreeTimes>;
