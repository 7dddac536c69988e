import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {usePushRegistration} from '../../src/hooks/messages/usePushRegistration';
import {provideServices} from '../../src/services';
import {messagesApi} from '../../src/services/api/messagesApi';
import {useConnectionStore} from '../../src/store/connectionStore';
import {queryClient} from '../../src/store/queryClient';

jest.mock('../../src/services/api/messagesApi', () => ({
  messagesApi: {registerPush: jest.fn()},
}));

test('a phone that allows notifications hands in its token once online', async () => {
  provideServices({
    device: {
      network: {onChange: () => noop},
      notifications: {status: async () => 'granted'},
      pushToken: async () => 'her-phone',
    },
  });
  const {unmount} = renderHook(usePushRegistration, {
    wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(messagesApi.registerPush).not.toHaveBeenCalled();

  act(() => useConnectionStore.setState({status: 'online'}));
  await waitFor(() =>
    expect(messagesApi.registerPush.mock.calls).toEqual([
      [{token: 'her-phone'}],
    ]),
  );
  unmount();
  queryClient.clear();
});
