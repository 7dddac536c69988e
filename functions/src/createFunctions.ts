import {onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';

import {REGION} from '../../src/domain/operations/region';
import type {Context} from './context';
import {finishErasures} from './data/erasure';
import {callable, type Request} from './gate/callable';
import {callerLimit} from './gate/callerLimit';
import {routeGuestCall} from './gate/guestGate';
import {isImport} from './gate/requestLimits';
import {routePhotoUpload, routeStaffCall} from './gate/staffGate';
import {requestCode, verifyCode} from './handlers/signIn';
import {lapseRequests} from './messaging/job/lapseRequests';
import {sendDueMessages} from './messaging/job/sendDueMessages';
import {resumeSweeps} from './messaging/queueing/reminderSweep';
import {createSite} from './site/createSite';

type PublicHandler = (context: Context, request: Request) => Promise<unknown>;

/** What needs no account. The site serves these calls on its own host too. */
function publicFunctions(context: Context) {
  const limit = callerLimit(context);
  const open = (handle: PublicHandler) =>
    callable(async request => {
      await limit(request.rawRequest);
      return handle(context, request);
    });
  const calls = {
    requestCode: open(requestCode),
    verifyCode: open(verifyCode),
    guestApi: open(routeGuestCall),
  };
  const site = onRequest({region: REGION}, createSite(context, calls, limit));
  return {...calls, site};
}

/** The whole server. Production and development differ only in `context`. */
export const createFunctions = (context: Context) => ({
  ...publicFunctions(context),
  staffApi: callable(request => routeStaffCall(context, request), {
    bringsFile: isImport,
    // Room for the largest import, and for others that wait their turn.
    memory: '512MiB',
  }),
  // Apart from the rest, so that decoding images cannot starve the diary.
  uploadPhoto: callable(request => routePhotoUpload(context, request), {
    bringsFile: () => true,
    memory: '512MiB',
    concurrency: 2,
  }),
  sendMessages: onSchedule(
    {region: REGION, schedule: 'every 1 minutes', timeoutSeconds: 300},
    () => sendDueMessages(context),
  ),
  // Seldom has anything to do, and each look is billed. It keeps to the clock's
  // fives, where requests start.
  tidyUp: onSchedule(
    {region: REGION, schedule: '*/5 * * * *', timeoutSeconds: 300},
    async () => {
      await Promise.all([
        lapseRequests(context),
        resumeSweeps(context),
        finishErasures(context),
      ]);
    },
  ),
});
