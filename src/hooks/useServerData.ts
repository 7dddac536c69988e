import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {errorText} from '../i18n/errorText';
import {isConnectionFailure} from '../services/api/reach';
import {useConnectionStore} from '../store/connectionStore';
import {useSalonStore} from '../store/salonStore';

type Options<Data> = {enabled?: boolean} & Pick<
  UseQueryOptions<Data>,
  'staleTime' | 'placeholderData' | 'refetchInterval'
>;

const failureText = (error: Error | 'needs_connection') =>
  errorText(isConnectionFailure(error) ? 'needs_connection' : error);

/**
 * What the device's copy does not hold, asked of the server. Offline it says
 * so without trying, and it loads when the signal returns.
 */
export function useServerData<Data>(
  key: QueryKey,
  load: () => Promise<Data>,
  {enabled = true, placeholderData, ...options}: Options<Data> = {},
) {
  const view = useSalonStore(state => state.view);
  const isOffline = useConnectionStore(({status}) => status === 'offline');
  const isAsking = enabled && !isOffline;
  const {data, error, isLoading, refetch} = useQuery({
    queryKey: [...key, view],
    queryFn: load,
    enabled: isAsking,
    // With no answer on its way, a stand-in would pass for the answer.
    placeholderData: isOffline ? undefined : placeholderData,
    ...options,
  });
  const whileOffline = data === undefined ? 'needs_connection' : null;
  const problem = isOffline ? whileOffline : error;
  return {
    data,
    isLoading: isLoading && isAsking,
    /** A sentence to show, if it could not be loaded. */
    failure: enabled && problem ? failureText(problem) : null,
    /** Absent offline, when there is no point in offering it. */
    retry: isOffline ? undefined : () => void refetch(),
  };
}
