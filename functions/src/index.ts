import path from 'node:path';
import {memoize} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';

import {createFunctions} from './createFunctions';
import {configure, SECRETS} from './environment';

initializeApp();
setGlobalOptions({secrets: SECRETS});

// Not before the first request: the deploy tool loads this with no environment.
const deployment = memoize(() =>
  configure(process.env, path.join(__dirname, 'site')),
);

export const {
  requestCode,
  verifyCode,
  staffApi,
  guestApi,
  uploadPhoto,
  site,
  sendMessages,
  tidyUp,
} = createFunctions({
  db: getFirestore(),
  auth: getAuth(),
  sms: {send: (...message) => deployment().sms.send(...message)},
  mail: {send: (...message) => deployment().mail.send(...message)},
  clock: Date.now,
  settings: () => deployment().settings,
});
