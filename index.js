import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import project from './src/config/project.json';
import {connectBackend} from './src/services/api/backend';
import {phonePersistence} from './src/services/api/phonePersistence';
import {createPhoneDevice} from './src/services/device/phone';

const services = {
  backend: connectBackend(project, phonePersistence),
  device: createPhoneDevice(),
};

AppRegistry.registerComponent(name, () => () => createElement(App, {services}));
