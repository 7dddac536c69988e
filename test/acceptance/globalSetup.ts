import {buildSite} from '../../scripts/build/site';
import {fromRoot} from '../../scripts/support/paths';

export default function globalSetup() {
  return buildSite({
    deskEntry: 'test/acceptance/desk',
    siteDir: fromRoot('.cache/site'),
  });
}
