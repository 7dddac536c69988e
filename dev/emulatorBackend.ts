import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {type Backend, connectBackend} from '../src/services/api/backend';

export type EmulatorAddresses = {
  projectId: string;
  authUrl: string;
  firestore: {host: string; port: number};
  functionsUrl: string;
};

export function connectEmulators(
  {projectId, authUrl, firestore, functionsUrl}: EmulatorAddresses,
  persistence: Persistence,
): Backend {
  const project = {projectId, apiKey: 'any', functionsUrl};
  const backend = connectBackend(project, persistence);
  connectAuthEmulator(backend.auth, authUrl, {disableWarnings: true});
  connectFirestoreEmulator(backend.db, firestore.host, firestore.port);
  return backend;
}
