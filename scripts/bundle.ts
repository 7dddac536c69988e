import {execFile} from 'node:child_process';
import {mkdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {z} from 'zod';
import {runCommand} from './support/command';
import {fromRoot} from './support/paths';
import {checkReleaseSources} from './support/releaseSources';

const MACHINE = `${process.platform}-${process.arch}`;

const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const bothPlatforms = z.object({android: z.object({}), ios: z.object({})});
const linkingSchema = z.object({
  project: bothPlatforms,
  dependencies: z.record(z.string(), z.object({platforms: bothPlatforms})),
});

const run = (program: string, args: string[]) =>
  promisify(execFile)(program, args, {cwd: fromRoot()});

const reactNative = (args: string[]) =>
  run(process.execPath, [
    fromRoot('node_modules/react-native/cli.js'),
    ...args,
  ]);

async function report(file: string) {
  const megabytes = (await stat(file)).size / 1e6;
  console.log(`${path.relative(fromRoot(), file)}: ${megabytes.toFixed(1)} MB`);
}

async function checkLinking() {
  const {stdout} = await reactNative(['config']);
  const {dependencies} = linkingSchema.parse(JSON.parse(stdout));
  const count = Object.keys(dependencies).length;
  console.log(`${count} native libraries are found for Android and iOS.`);
}

async function bundle(platform: string) {
  const dir = fromRoot('dist/phone', platform);
  const file = path.join(dir, 'index.bundle');
  await rm(dir, {recursive: true, force: true});
  await mkdir(dir, {recursive: true});
  await reactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle's and Xcode's builds, where Hermes does the shrinking.
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${dir}`,
  ]);
  await checkReleaseSources(`${file}.map`);
  await report(file);
  return file;
}

async function compile(file: string) {
  const compiler = HERMES_COMPILERS[MACHINE];
  if (!compiler) {
    console.log(`Hermes has no compiler for ${MACHINE}: left as JavaScript.`);
    return;
  }
  const hermesc = fromRoot('node_modules/hermes-compiler/hermesc', compiler);
  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file]);
  await report(`${file}.hbc`);
}

runCommand(async () => {
  await checkLinking();
  for (const platform of ['android', 'ios']) {
    await compile(await bundle(platform));
  }
  return 0;
});
