import {PROJECT_ID} from '../scripts/emulators/project';
import {REGION} from '../src/domain/operations/region';
import type {EmulatorAddresses} from './emulatorBackend';

const HOST = '127.0.0.1';

export const USUAL_PORTS = {
  app: 5173,
  functions: 5001,
  firestore: 8080,
  auth: 9099,
};

export type Ports = typeof USUAL_PORTS;

export const addressesOf = (
  ports: Ports,
): EmulatorAddresses & {appUrl: string} => ({
  projectId: PROJECT_ID,
  appUrl: `http://${HOST}:${ports.app}`,
  authUrl: `http://${HOST}:${ports.auth}`,
  firestore: {host: HOST, port: ports.firestore},
  functionsUrl: `http://${HOST}:${ports.functions}/${PROJECT_ID}/${REGION}`,
});
