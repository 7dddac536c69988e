import {useMemo} from 'react';
import {
  directoryOf,
  EMPTY_DIRECTORY,
  findClients,
} from '../domain/clients/search';
import {useSalonStore} from '../store/salonStore';

// Shared by all screens, so that the cards are sorted only once.
let latest = EMPTY_DIRECTORY;

export const useClientDirectory = () =>
  useSalonStore(({clients}) => (latest = directoryOf(clients, latest)));

/** In Hungarian order. An empty query matches everyone. */
export function useClientSearch(query: string) {
  const directory = useClientDirectory();
  return useMemo(() => findClients(directory, query), [directory, query]);
}
