import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {isRefusal} from '../domain/refusal';
import {errorText} from '../i18n/errorText';
import {useSalonStore} from '../store/salonStore';

type Options<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'placeholderData' | 'refetchInterval'
>;

/** What the device's copy does not hold, asked of the server. */
export function useServerData<Data>(
  key: QueryKey,
  load: () => Promise<Data>,
  options: Options<Data> = {},
) {
  const view = useSalonStore(state => state.view);
  const {data, error, isLoading, refetch} = useQuery({
    queryKey: [...key, view],
    queryFn: load,
    ...options,
  });
  return {
    data,
    isLoading,
    /** A sentence to show, if it could not be loaded. */
    failure:
      error &&
      errorText(isRefusal(error, 'unreachable') ? 'needs_connection' : error),
    reload: () => void refetch(),
  };
}
