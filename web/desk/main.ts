import {browserLocalPersistence} from 'firebase/auth';
import project from '../../src/config/project.json';
import {connectBackend} from '../../src/services/api/backend';
import {createBrowserDevice} from './device';
import {keepFiles} from './keepFiles';
import {mountDesk} from './mountDesk';

mountDesk({
  backend: connectBackend(project, browserLocalPersistence),
  device: createBrowserDevice(),
});
keepFiles();
