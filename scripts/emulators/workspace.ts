import {mkdir, mkdtemp, symlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fromRoot} from '../support/paths';
import {freePort, LOOPBACK} from '../support/ports';

export interface EmulatorLayout {
  authPort: number;
  firestorePort: number;
  /** `dir` holds a package.json and the built code that it names. */
  functions?: {dir: string; port: number};
}

const listenOn = (port: number) => ({host: LOOPBACK, port});

async function firebaseConfig(layout: EmulatorLayout) {
  return {
    firestore: {rules: 'firestore.rules'},
    functions: layout.functions && {source: 'functions'},
    emulators: {
      // Each test file works in a project of its own.
      singleProjectMode: false,
      ui: {enabled: false},
      hub: listenOn(await freePort()),
      logging: listenOn(await freePort()),
      eventarc: listenOn(await freePort()),
      tasks: listenOn(await freePort()),
      auth: listenOn(layout.authPort),
      firestore: {
        ...listenOn(layout.firestorePort),
        websocketPort: await freePort(),
      },
      functions: layout.functions && listenOn(layout.functions.port),
    },
  };
}

/** The CLI's settings under which it never tries the outside network. */
async function offlineSettings(dir: string): Promise<NodeJS.ProcessEnv> {
  await mkdir(path.join(dir, 'configstore'));
  await writeFile(
    path.join(dir, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
  return {
    XDG_CONFIG_HOME: dir,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
  };
}

/**
 * Lays out a Firebase project in a temporary folder. The CLI takes its ports
 * only from a file, and finds the emulators to export through TMPDIR, so runs
 * that shared a folder would save each other's data.
 */
export async function createWorkspace(layout: EmulatorLayout) {
  const dir = await mkdtemp(path.join(tmpdir(), 'szalonka-'));
  for (const name of ['firestore.rules', 'node_modules']) {
    await symlink(fromRoot(name), path.join(dir, name));
  }
  if (layout.functions) {
    await symlink(layout.functions.dir, path.join(dir, 'functions'));
  }
  await writeFile(
    path.join(dir, 'firebase.json'),
    JSON.stringify(await firebaseConfig(layout)),
  );
  return {dir, env: {...(await offlineSettings(dir)), TMPDIR: dir}};
}
