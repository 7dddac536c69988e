import {browserLocalPersistence} from 'firebase/auth';
import {connectEmulators} from '../../../dev/emulatorBackend';
import {createBrowserDevice} from '../../../web/desk/device';
import {keepFiles} from '../../../web/desk/keepFiles';
import {mountDesk} from '../../../web/desk/mountDesk';

// Each test has a server of its own, and leaves its addresses on the window.
mountDesk({
  backend: connectEmulators(window.testAddresses, browserLocalPersistence),
  device: {...createBrowserDevice(), pushToken: async () => 'test-device'},
});
keepFiles();
