import {browserLocalPersistence} from 'firebase/auth';
import {createBrowserDevice} from '../../web/desk/device';
import {mountDesk} from '../../web/desk/mountDesk';
import {addressesOf, type Ports} from '../addresses';
import {connectEmulators} from '../emulatorBackend';
import {pushToken} from '../pushToken';

/** Set by `serveDesk`. */
declare const DEV_PORTS: Ports;

mountDesk({
  backend: connectEmulators(addressesOf(DEV_PORTS), browserLocalPersistence),
  device: {...createBrowserDevice(), pushToken},
});
