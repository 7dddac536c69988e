import {countBy} from 'es-toolkit';
import {useMemo} from 'react';
import {type Segment, segmenterOn} from '../../domain/clients/segments';
import {useToday} from '../useNow';
import {useClientSearch} from './useClientSearch';

export function useClientList(query: string, segment: Segment) {
  const today = useToday();
  const segmentsOf = useMemo(() => segmenterOn(today), [today]);
  const everyone = useClientSearch('');
  const found = useClientSearch(query);
  const counts: Partial<Record<Segment, number>> = useMemo(
    () => countBy(everyone.flatMap(segmentsOf), name => name),
    [everyone, segmentsOf],
  );
  const clients = useMemo(
    () =>
      segment === 'all'
        ? found
        : found.filter(client => segmentsOf(client).includes(segment)),
    [found, segmentsOf, segment],
  );
  return {clients, counts};
}
