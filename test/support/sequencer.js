const {default: Sequencer} = require('@jest/test-sequencer');
const {sortBy} = require('es-toolkit');

const PROJECTS = ['functions', 'rules', 'ios', 'android', 'domain'];

function placeOf({path, context}) {
  const project = context.config.displayName.name;
  const compilesAll =
    project === 'android' && path.endsWith('screens.test.tsx');
  return compilesAll ? -1 : PROJECTS.indexOf(project);
}

/**
 * One worker compiles the app while the others test the server, or each would
 * compile it for itself. The quickest files fill the gaps at the end.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), [placeOf]);
  }
};
