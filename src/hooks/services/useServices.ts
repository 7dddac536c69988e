import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useSalonStore} from '../../store/salonStore';

/** In the salon's own order. */
export function useServices({archived = false} = {}) {
  const services = useSalonStore(state => state.services);
  return useMemo(
    () =>
      sortBy(
        [...services.values()].filter(each => each.archived === archived),
        ['sortOrder'],
      ),
    [services, archived],
  );
}
