import path from 'node:path';
import {once} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {serverSettings} from '../../functions/src/settings';
import {GENEROUS_LIMITS} from '../limits';

const app = initializeApp();

/** All that the server needs in development, but for its senders. */
export const devContext = {
  db: getFirestore(app),
  auth: getAuth(app),
  clock: Date.now,
  settings: once(() =>
    serverSettings.parse({
      ...GENEROUS_LIMITS,
      secret: 'a secret that only the emulators ever see',
      publicUrl: process.env.SZALONKA_PUBLIC_URL,
      siteDir: path.join(__dirname, 'site'),
    }),
  ),
};
