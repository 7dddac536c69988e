import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rm} from 'node:fs/promises';
import {sumBy} from 'es-toolkit';
import {startEmulators} from './emulators/startEmulators';
import {runCommand, stopSignal} from './support/command';
import {fromRoot} from './support/paths';
import {freePort} from './support/ports';
import {findChromium} from './support/prerequisites';
import {runners, type Runner, type Tally} from './test/runners';

const REPORT_FILE = fromRoot('.cache/test-report.json');

/** In so short a run, the JVM would spend most on compiling and logging. */
const JAVA_OPTIONS = [
  '-Dgoogle.cloud_firestore.debug_log_level=WARNING',
  '-XX:TieredStopAtLevel=1',
  '-XX:+UseSerialGC',
];

/** `npm test -- slots` runs the files whose path has that word. */
const pathFilters = process.argv.slice(2);

async function readTally(runner: Runner): Promise<Tally> {
  if (!existsSync(REPORT_FILE)) return {passed: 0, failed: 0};
  return runner.report.parse(JSON.parse(await readFile(REPORT_FILE, 'utf8')));
}

async function run(
  runner: Runner,
  env: NodeJS.ProcessEnv,
  stop: AbortSignal,
): Promise<Tally> {
  await rm(REPORT_FILE, {force: true});
  stop.throwIfAborted();
  const child = spawn(
    process.execPath,
    [...runner.command(REPORT_FILE), ...pathFilters],
    {
      cwd: fromRoot(),
      env: {...process.env, ...env, ...runner.env?.(REPORT_FILE)},
      stdio: 'inherit',
      // Jest leaves its workers behind unless their whole group is signalled.
      detached: true,
    },
  );
  function interrupt() {
    if (child.pid) process.kill(-child.pid, 'SIGINT');
  }
  stop.addEventListener('abort', interrupt);
  await once(child, 'exit');
  stop.removeEventListener('abort', interrupt);
  const {passed, failed} = await readTally(runner);
  // A runner can fail outside any test, for example in its set-up.
  return {passed, failed: child.exitCode === 0 ? failed : Math.max(failed, 1)};
}

runCommand(async () => {
  findChromium();
  await mkdir(fromRoot('.cache'), {recursive: true});
  process.env._JAVA_OPTIONS ??= JAVA_OPTIONS.join(' ');
  // Fewer garbage collections in the emulators and the workers.
  process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';
  const stop = stopSignal();
  const emulators = await startEmulators({
    authPort: await freePort(),
    firestorePort: await freePort(),
  });
  const tallies: Tally[] = [];
  try {
    await emulators.ready;
    for (const runner of runners) {
      tallies.push(await run(runner, emulators.env, stop));
    }
  } finally {
    await emulators.stop();
  }
  const passed = sumBy(tallies, tally => tally.passed);
  const failed = sumBy(tallies, tally => tally.failed);
  console.log(`${passed} passed, ${failed} failed`);
  return failed === 0 && passed > 0 ? 0 : 1;
});
