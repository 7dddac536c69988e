import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {SECRETS} from '../../../functions/src/environment';
import {createFunctionsDir} from '../../../scripts/build/functions';
import {buildRelease} from '../../../scripts/build/release';
import {PROJECT_ID} from '../../../scripts/emulators/project';
import {startEmulators} from '../../../scripts/emulators/startEmulators';
import {fromRoot} from '../../../scripts/support/paths';
import {freePort, LOOPBACK} from '../../../scripts/support/ports';
import {REGION} from '../../../src/domain/operations/region';
import {auditDatabase} from '../../support/audit';

const DIR = fromRoot('.cache/release');

const writeEnvFile = (name, variables) =>
  writeFile(
    path.join(DIR, name),
    Object.entries(variables).map(([key, value]) => `${key}='${value}'\n`),
  );

/** What `npm run build` makes, in emulators of its own, with these settings. */
export async function startRelease(variables) {
  await createFunctionsDir(DIR);
  await buildRelease(DIR);

  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}/${PROJECT_ID}/${REGION}`;
  await writeEnvFile('.env', {
    ...variables,
    SZALONKA_PUBLIC_URL: `${url}/site`,
  });
  // The emulator would ask Secret Manager for any that this file lacked.
  const secrets = Object.fromEntries(SECRETS.map(name => [name, randomUUID()]));
  await writeEnvFile('.secret.local', secrets);

  const log = [];
  const {env, ready, stop} = await startEmulators({
    authPort: await freePort(),
    firestorePort: await freePort(),
    functions: {dir: DIR, port},
    onLine: line => log.push(line),
  });

  /** The emulator never fires a schedule. */
  async function runSender() {
    const {stdout, stderr} = await promisify(execFile)(
      process.execPath,
      [
        '--env-file=.env',
        '--env-file=.secret.local',
        '--eval=require("./lib").sendMessages.run({})',
      ],
      {cwd: DIR, env: {...process.env, ...env}},
    );
    log.push(stdout, stderr);
  }

  const authHost = env.FIREBASE_AUTH_EMULATOR_HOST;
  const audit = () => auditDatabase(PROJECT_ID, env.FIRESTORE_EMULATOR_HOST);
  return {url, authHost, secrets, log, ready, runSender, audit, stop};
}
