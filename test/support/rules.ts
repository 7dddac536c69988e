import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {fromRoot} from '../../scripts/support/paths';

/** Puts a project of the Firestore emulator under the real rules. */
export const applyRules = projectId =>
  initializeTestEnvironment({
    projectId,
    firestore: {rules: readFileSync(fromRoot('firestore.rules'), 'utf8')},
  });
