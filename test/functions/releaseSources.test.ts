import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fromRoot} from '../../scripts/support/paths';
import {checkReleaseSources} from '../../scripts/support/releaseSources';

let dir;
beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'szalonka-'));
});
afterAll(() => rm(dir, {recursive: true}));

async function check(...sources) {
  const file = path.join(dir, 'index.js.map');
  await writeFile(file, JSON.stringify({sources}));
  return checkReleaseSources(file);
}

test('a bundle with a file from dev/ or test/ is refused', async () => {
  const absolute = fromRoot('dev/standIn.ts');
  const relative = path.relative(dir, fromRoot('test/fake.ts'));

  await expect(check(fromRoot('App.tsx'), absolute)).rejects.toThrow(absolute);
  await expect(check(relative)).rejects.toThrow('fake.ts');
});

test('other folders of a like name may ship', async () => {
  const sources = ['node_modules/library/dev/a.js', 'devices/b.ts'];
  await expect(
    check(...sources.map(file => fromRoot(file))),
  ).resolves.toBeUndefined();
});
