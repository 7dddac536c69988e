import {browserLocalPersistence} from 'firebase/auth';
import {connectEmulators} from '../../../dev/emulatorBackend';
import {DAY_MS} from '../../../src/domain/time';
import {createBrowserDevice} from '../../../web/desk/device';
import {keepFiles} from '../../../web/desk/keepFiles';
import {mountDesk} from '../../../web/desk/mountDesk';

// Each test has a server of its own, and leaves its addresses on the window.
mountDesk({
  backend: connectEmulators(window.testAddresses, browserLocalPersistence),
  device: {
    ...createBrowserDevice(),
    pushToken: async () => 'test-device',
    // A toast stays until the next, so that a slow machine misses none.
    timeToAct: async () => DAY_MS,
  },
});
keepFiles();
