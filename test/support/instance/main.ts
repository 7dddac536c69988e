import '../quietLogs';
import {http} from '@google-cloud/functions-framework';
import {getTestServer} from '@google-cloud/functions-framework/testing';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createFunctions} from '../../../functions/src/createFunctions';
import {LOOPBACK} from '../../../scripts/support/ports';

const {projectId, settings, clockOffset, crash} = JSON.parse(process.argv[2]);

const tell = message => new Promise(resolve => process.send(message, resolve));

const passed = {};
function pass(point) {
  passed[point] = (passed[point] ?? 0) + 1;
  if (passed[point] === crash[point]) process.kill(process.pid, 'SIGKILL');
}

initializeApp();
const db = getFirestore(initializeApp({projectId}, projectId));
const runTransaction = db.runTransaction.bind(db);
db.runTransaction = async (work, options) => {
  const result = await runTransaction(
    tx => work(tx).finally(() => pass('beforeCommit')),
    options,
  );
  pass('afterCommit');
  return result;
};

async function send(to, text) {
  pass('beforeText');
  await tell({channel: 'sms', to, text});
  return {status: 'sent'};
}

const {sendMessages, ...functions} = createFunctions({
  db,
  auth: getAuth(),
  sms: {send},
  clock: () => Date.now() + clockOffset,
  settings: () => settings,
});

http('all', async (request, response) => {
  const name = request.path.slice(1);
  if (name !== 'sendMessages') return functions[name](request, response);
  await sendMessages.run({});
  return response.json({});
});

const listener = getTestServer('all').listen(0, LOOPBACK, () =>
  tell(listener.address().port),
);
listener.keepAliveTimeout = 0;
process.on('disconnect', () => process.exit());
