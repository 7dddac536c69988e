import {useSalonStore} from '../../store/salonStore';

/** Undefined for a deleted card, and for one that the user may not see. */
export const useClient = (clientId: string | null | undefined) =>
  useSalonStore(({clients}) => (clientId ? clients.get(clientId) : undefined));
