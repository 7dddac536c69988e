import {useMemo} from 'react';
import {
  directoryOf,
  EMPTY_DIRECTORY,
  findClients,
  likelyDuplicates,
} from '../../domain/clients/search';
import {toE164} from '../../domain/phones';
import {useSalonStore} from '../../store/salonStore';

// Shared by all screens, so that the cards are sorted only once.
let latest = EMPTY_DIRECTORY;

export const useClientDirectory = () =>
  useSalonStore(({clients}) => (latest = directoryOf(clients, latest)));

/** In Hungarian order. An empty query matches everyone. */
export function useClientSearch(query: string) {
  const directory = useClientDirectory();
  return useMemo(() => findClients(directory, query), [directory, query]);
}

const DUPLICATES_SHOWN = 3;

/** The cards that a new one, as it is being typed, would probably repeat. */
export const useLikelyDuplicates = ({
  id,
  fullName,
  phone,
}: {
  id: string;
  fullName: string;
  phone?: string | null;
}) =>
  likelyDuplicates(useClientDirectory(), {fullName, phone: toE164(phone ?? '')})
    .filter(client => client.id !== id)
    .slice(0, DUPLICATES_SHOWN);
