import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {device} from '../../services';
import {messagesApi} from '../../services/api/messagesApi';
import {useConnectionStore} from '../../store/connectionStore';
import {useNotificationPermission} from './useNotificationPermission';

/** Tells the server where to push. After a failure, the next connection does. */
export function usePushRegistration() {
  const isAllowed = useNotificationPermission().status === 'granted';
  const isOnline = useConnectionStore(({status}) => status === 'online');
  useEffect(() => {
    if (!isAllowed || !isOnline) return;
    device()
      .pushToken?.()
      .then(token => messagesApi.registerPush({token}))
      .catch(noop);
  }, [isAllowed, isOnline]);
}
