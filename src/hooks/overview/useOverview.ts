import {useIsFocused} from '@react-navigation/native';
import {maxBy} from 'es-toolkit';
import {useState} from 'react';
import {isSameRange} from '../../domain/overview/periods';
import type {Overview} from '../../domain/overview/summary';
import {bookingsVersion, hoursVersion} from '../../domain/overview/version';
import {type DateRange, HOUR_MS} from '../../domain/time';
import {overviewApi} from '../../services/api/overviewApi';
import {useSalonStore} from '../../store/salonStore';
import {useSchedule} from '../salon/useSalon';
import {useColumns} from '../team/useTeam';
import {useToday} from '../useNow';
import {useServerData} from '../useServerData';

/**
 * A moment on the server's clock before any change still to arrive. An older
 * booking that enters the store has only been looked up.
 */
function settledUntil() {
  const held = [...useSalonStore.getState().bookings.values()];
  return (maxBy(held, each => each.updatedAt)?.updatedAt ?? 0) - HOUR_MS;
}

/** Stands still while another screen is in front. */
function useBookingsVersion(range: DateRange, isInFront: boolean) {
  const [since] = useState(settledUntil);
  const live = useSalonStore(({bookings}) =>
    isInFront ? bookingsVersion([...bookings.values()], range, since) : null,
  );
  const [seen, setSeen] = useState(live);
  if (live !== null && live !== seen) setSeen(live);
  return live ?? seen;
}

/** A period's figures, asked for again when something behind them changes. */
export function useOverview(range: DateRange) {
  const isInFront = useIsFocused();
  const version = [
    useToday(),
    useBookingsVersion(range, isInFront),
    hoursVersion(useSchedule(), useColumns(), range),
  ];
  return useServerData<Overview>(
    ['overview', range, version],
    () => overviewApi.get(range),
    {
      enabled: isInFront,
      staleTime: Infinity,
      placeholderData: last =>
        last && isSameRange(last, range) ? last : undefined,
    },
  );
}
