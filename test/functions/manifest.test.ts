import {isBuiltin} from 'node:module';
import {pick} from 'es-toolkit';
import {build} from 'esbuild';
import deployed from '../../functions/package.json';
import tested from '../../package.json';
import {functionsBundle} from '../../scripts/build/functions';

const packageOf = specifier => /^(@[^/]+\/)?[^/]+/.exec(specifier)[0];

test('functions/package.json lists what the server imports, at the tested versions', async () => {
  const {metafile} = await build({
    ...functionsBundle('functions/src/index.ts', 'functions'),
    metafile: true,
    write: false,
  });
  const imported = Object.values(metafile.outputs)
    .flatMap(({imports}) => imports.map(({path}) => path))
    .filter(specifier => !isBuiltin(specifier))
    .map(packageOf);

  expect(new Set(Object.keys(deployed.dependencies))).toEqual(
    new Set(imported),
  );
  expect(deployed.dependencies).toEqual(pick(tested.dependencies, imported));
});
