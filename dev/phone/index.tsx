import {AppRegistry} from 'react-native';
import {App} from '../../App';
import app from '../../app.json';
import {phonePersistence} from '../../src/services/api/phonePersistence';
import {createPhoneDevice} from '../../src/services/device/phone';
import {addressesOf, USUAL_PORTS} from '../addresses';
import {connectEmulators} from '../emulatorBackend';
import {pushToken} from '../pushToken';

const services = {
  backend: connectEmulators(addressesOf(USUAL_PORTS), phonePersistence),
  device: {...createPhoneDevice(), pushToken},
};

AppRegistry.registerComponent(app.name, () => () => (
  <App services={services} />
));
