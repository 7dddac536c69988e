import NetInfo from '@react-native-community/netinfo';
import {pick} from '@react-native-documents/picker';
import {AppState, Linking, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {
  checkNotifications,
  request,
  requestNotifications,
} from 'react-native-permissions';
import Share from 'react-native-share';
import {createPhoneDevice} from '../../src/services/device/phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const device = createPhoneDevice();

const refusalOf = promise => promise.catch(error => error.code);

test('the network is watched without pinging anyone', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('coming back to the front counts as a network change', () => {
  const listener = jest.fn();
  device.network.onChange(listener);
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  changeAppState('background');
  expect(listener).not.toHaveBeenCalled();
  changeAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a photo comes downscaled, and cancelling is no failure', async () => {
  launchImageLibrary
    .mockResolvedValueOnce({assets: [{base64: 'QUJD'}]})
    .mockResolvedValueOnce({didCancel: true})
    .mockResolvedValueOnce({errorCode: 'others'});

  expect(await device.photos.pick('library')).toEqual({base64: 'QUJD'});
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 1600, maxHeight: 1600}),
  );
  expect(await device.photos.pick('library')).toBeNull();
  expect(await refusalOf(device.photos.pick('library'))).toBe(
    'photo_unreadable',
  );
});

test('a refused camera is named, and iOS does not open it', async () => {
  request.mockResolvedValue('blocked');
  launchCamera.mockResolvedValue({errorCode: 'permission'});

  expect(await refusalOf(device.photos.pick('camera'))).toBe('camera_denied');
  expect(launchCamera).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('a file over the limit is refused unread', async () => {
  const read = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
  pick.mockResolvedValue([{uri: 'content://list', name: 'a.csv', size: 101}]);

  expect(await refusalOf(device.files.pick(100))).toBe('file_too_large');
  expect(read).not.toHaveBeenCalled();
  expect(await refusalOf(device.files.pick(101))).toBe('file_unreadable');
});

test('closing the file picker or the share sheet is no failure', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await device.files.pick(100)).toBeNull();
  expect(await device.share('Szia!')).toBe('cancelled');
});

test.each([
  [true, 'saved'],
  [false, 'cancelled'],
])(
  'a share sheet that ends with %s means that a file is %s',
  async (success, outcome) => {
    Share.open.mockResolvedValue({success});
    const file = {fileName: 'a.xlsx', mimeType: 'text/plain', base64: ''};
    expect(await device.files.save(file)).toBe(outcome);
  },
);

test('the name of a saved file cannot lead out of its folder', async () => {
  await device.files.save({
    fileName: '../Nagy/Kata.csv',
    mimeType: 'text/csv',
    base64: 'QUJD',
  });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:text/csv;base64,QUJD'],
    filenames: ['..-Nagy-Kata.csv'],
  });
});

test('text stays text in a link to another app', async () => {
  await device.contact.text('+36301234567', 'Vágás & festés?');
  await device.contact.mail('kata?bcc=x@example.com');

  expect(Linking.openURL.mock.calls).toEqual([
    ['sms:+36301234567?&body=V%C3%A1g%C3%A1s%20%26%20fest%C3%A9s%3F'],
    ['mailto:kata%3Fbcc%3Dx@example.com'],
  ]);
});

test('a tablet that cannot call says so', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  expect(await refusalOf(device.contact.call('+36301234567'))).toBe(
    'no_app_for_link',
  );
});

test('refused notifications are told apart from unasked ones', async () => {
  checkNotifications.mockResolvedValue({status: 'denied'});
  requestNotifications.mockResolvedValue({status: 'denied'});

  expect(await device.notifications.status()).toBe('undecided');
  expect(await device.notifications.request()).toBe('denied');
  expect(await device.notifications.status()).toBe('denied');

  checkNotifications.mockResolvedValue({status: 'granted'});
  expect(await device.notifications.status()).toBe('granted');
});
