import {errorText} from '../i18n/errorText';
import {useConnectionStore} from '../store/connectionStore';
import {useServerData} from './useServerData';

/** Offline it says so without trying, and it loads when the signal returns. */
export function useOnlineData<Data>(
  ...[key, load, options]: Parameters<typeof useServerData<Data>>
) {
  const isOffline = useConnectionStore(({status}) => status === 'offline');
  const isWanted = options?.enabled !== false;
  const {data, isLoading, failure, reload} = useServerData(key, load, {
    ...options,
    enabled: isWanted && !isOffline,
  });
  const problem = isOffline ? errorText('needs_connection') : failure;
  return {
    data,
    isLoading: isLoading && isWanted && !isOffline,
    failure: isWanted && data === undefined ? problem : null,
    /** Absent while there is no point in trying. */
    retry: isOffline ? undefined : reload,
  };
}
