import {buildRelease} from './build/release';
import {runCommand} from './support/command';
import {fromRoot} from './support/paths';

runCommand(async () => {
  await buildRelease(fromRoot('functions'));
  console.log('functions/lib holds the functions, booking page and web app.');
  return 0;
});
