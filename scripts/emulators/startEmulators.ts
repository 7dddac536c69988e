import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';
import {SetupError} from '../support/command';
import {LOOPBACK} from '../support/ports';
import {findFirebase} from '../support/prerequisites';
import {PROJECT_ID} from './project';
import {createWorkspace, type EmulatorLayout} from './workspace';

interface EmulatorOptions extends EmulatorLayout {
  /** Documents and accounts are loaded from here, and saved here on stop. */
  dataDir?: string;
  /** Further variables for the functions' processes. */
  env?: NodeJS.ProcessEnv;
  onLine?: (line: string) => void;
}

export interface Emulators {
  /** Points firebase-admin and the tests at these emulators. */
  env: NodeJS.ProcessEnv;
  /** Also fulfilled when the functions failed to load, so probe one. */
  ready: Promise<void>;
  exited: Promise<void>;
  stop: () => Promise<void>;
}

function cliArguments({functions, dataDir}: EmulatorOptions): string[] {
  return [
    'emulators:start',
    `--project=${PROJECT_ID}`,
    `--only=auth,firestore${functions ? ',functions' : ''}`,
    ...(dataDir ? [`--import=${dataDir}`, '--export-on-exit'] : []),
  ];
}

/** Returns before they are ready, so that they can be stopped meanwhile. */
export async function startEmulators(
  options: EmulatorOptions,
): Promise<Emulators> {
  const firebase = findFirebase();
  const workspace = await createWorkspace(options);
  const env = {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${options.authPort}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${options.firestorePort}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  };
  const cli = spawn(firebase, cliArguments(options), {
    cwd: workspace.dir,
    env: {
      ...process.env,
      ...env,
      ...workspace.env,
      // Each simultaneous request starts a process of its own.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      // In seconds. The usual ten are too few on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      ...options.env,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // On a second signal the CLI quits without saving, so it must get only
    // ours and not also the one that Ctrl+C sends to the whole group.
    detached: true,
  });
  const exited = once(cli, 'exit').then(() =>
    rm(workspace.dir, {recursive: true, maxRetries: 3}),
  );

  const ready = new Promise<void>((resolve, reject) => {
    let lastLines: string[] = [];
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({input}).on('line', styled => {
        const line = stripVTControlCharacters(styled);
        lastLines = [...lastLines.slice(-20), line];
        options.onLine?.(line);
        if (line.includes('All emulators ready')) resolve();
      });
    }
    cli.on('close', () => {
      const report = [...lastLines, 'The emulators did not start.'];
      reject(new SetupError(report.join('\n')));
    });
  });

  function stop() {
    if (!cli.killed) cli.kill('SIGINT');
    return exited;
  }
  return {env, ready, exited, stop};
}
