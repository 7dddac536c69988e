import './quietLogs';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import express from 'express';
import {deleteApp, getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {GENEROUS_LIMITS} from '../../dev/limits';
import {createFunctions} from '../../functions/src/createFunctions';
import {serverSettings} from '../../functions/src/settings';
import {fromRoot} from '../../scripts/support/paths';
import {movableClock} from '../fakes/clock';
import {recordingSenders} from '../fakes/senders';
import {apiClient} from './apiClient';
import {auditDatabase} from './audit';

/** Hands requests over as the Cloud Functions runtime does. */
function mount(app, {site, sendMessages, tidyUp, ...callables}) {
  app.use(
    express.json({
      limit: '32mb',
      verify: (request, _, body) => Object.assign(request, {rawBody: body}),
    }),
  );
  // Compressing the app's 3 MB would cost each page half a second.
  app.use('/site/app/assets', (request, _, next) => {
    delete request.headers['accept-encoding'];
    next();
  });
  app.use('/site', site);
  for (const [name, handler] of Object.entries(callables)) {
    app.all(`/${name}`, handler);
  }
}

/**
 * The real functions on a loopback port, over the Auth emulator and an empty
 * database of their own, with recording senders and a clock to move.
 */
export async function startServer({settings = {}, ...replaced} = {}) {
  if (getApps().length === 0) initializeApp();
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const ownProject = initializeApp({projectId}, projectId);
  const app = express();
  const listener = app.listen(0, '127.0.0.1');
  // Closing an idle connection can meet a busy client's reuse of it.
  listener.keepAliveTimeout = 0;
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const {outbox, pushTokens, ...senders} = recordingSenders();
  const clock = movableClock();
  const allSettings = serverSettings.parse({
    secret: randomUUID(),
    publicUrl: `${url}/site`,
    siteDir: fromRoot('.cache/site'),
    ...GENEROUS_LIMITS,
    ...settings,
  });
  const context = {
    db: getFirestore(ownProject),
    auth: getAuth(),
    ...senders,
    clock: clock.now,
    settings: () => allSettings,
    ...replaced,
  };
  const functions = createFunctions(context);
  mount(app, functions);

  return {
    ...apiClient(url, () => outbox),
    url,
    projectId,
    context,
    db: context.db,
    clock,
    outbox,
    pushTokens,
    runSender: () => functions.sendMessages.run({}),
    tidyUp: () => functions.tidyUp.run({}),
    async stop() {
      listener.close().closeAllConnections();
      await deleteApp(ownProject);
      await auditDatabase(projectId);
    },
  };
}
