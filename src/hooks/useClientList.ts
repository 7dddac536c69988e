import {mapValues} from 'es-toolkit';
import {useMemo} from 'react';
import {type Segment, SEGMENTS} from '../domain/clients/segments';
import {useClientSearch} from './useClientSearch';
import {useToday} from './useNow';

/** The cards are sorted into segments once, so a keystroke only looks them up. */
export function useClientList(query: string, segment: Segment) {
  const today = useToday();
  const everyone = useClientSearch('');
  const found = useClientSearch(query);
  const segments = useMemo(
    () =>
      mapValues(
        SEGMENTS,
        belongs => new Set(everyone.filter(client => belongs(client, today))),
      ),
    [everyone, today],
  );
  const clients = useMemo(
    () => found.filter(client => segments[segment].has(client)),
    [found, segments, segment],
  );
  return {clients, counts: mapValues(segments, ({size}) => size)};
}
