import {initializeApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {type Firestore, getFirestore} from 'firebase/firestore';
import {type Functions, getFunctions} from 'firebase/functions';
import {REGION} from '../../domain/operations/region';

export type Project = {
  projectId: string;
  apiKey: string;
  functionsUrl?: string;
};

export type Backend = {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  /** A function's address is this, a slash and its name. */
  functionsUrl: string;
};

export function connectBackend(
  {
    projectId,
    apiKey,
    functionsUrl = `https://${REGION}-${projectId}.cloudfunctions.net`,
  }: Project,
  persistence: Persistence,
): Backend {
  if (!projectId || !apiKey) {
    throw new Error('Name your Firebase project in src/config/project.json.');
  }
  const app = initializeApp({projectId, apiKey});
  return {
    auth: initializeAuth(app, {persistence}),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
    functionsUrl,
  };
}
