import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {device} from '../../services';
import {useAction} from '../useAction';

export function useNotificationPermission() {
  const {data: status, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => device().notifications.status(),
  });
  // This also fires on her return from the system's settings.
  useEffect(() => device().network.onChange(() => void refetch()), [refetch]);

  const request = useAction(async () => {
    await device().notifications.request();
    await refetch();
  });
  return {status, request};
}
