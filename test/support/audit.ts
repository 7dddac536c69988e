import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {difference, uniq} from 'es-toolkit';
import {fromRoot} from '../../scripts/support/paths';
import {READERS} from './collections';

const {indexes, fieldOverrides} = JSON.parse(
  readFileSync(fromRoot('firestore.indexes.json'), 'utf8'),
);

const SHARED_HOST = process.env.FIRESTORE_EMULATOR_HOST;

const databaseOf = projectId => `projects/${projectId}/databases/(default)`;

/** Asks the Firestore emulator, past the rules. */
async function ask(host, path, body?) {
  const response = await fetch(`http://${host}/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {authorization: 'Bearer owner'},
    body: JSON.stringify(body),
  });
  assert.ok(
    response.ok,
    `The emulator answered ${path} with ${response.status}.`,
  );
  return response.json();
}

const runQuery = (projectId, host, structuredQuery) =>
  ask(host, `v1/${databaseOf(projectId)}/documents:runQuery`, {
    structuredQuery,
  });

/** Every document of the project, in whatever collection. */
export async function storedDocuments(projectId, host = SHARED_HOST) {
  const results = await runQuery(projectId, host, {
    from: [{allDescendants: true}],
    select: {fields: [{fieldPath: 'purgeAt'}]},
  });
  return results
    .flatMap(({document}) => document ?? [])
    .map(({name, fields, updateTime}) => ({
      path: name.split('/documents/')[1],
      purgeAt: fields?.purgeAt,
      updateTime,
    }));
}

function describeIndex({collectionGroup, queryScope, fields}) {
  const columns = fields
    .filter(({fieldPath}) => fieldPath !== '__name__')
    .map(
      ({fieldPath, order, arrayConfig}) =>
        `${fieldPath} ${order ?? arrayConfig}`,
    );
  return `${queryScope} ${collectionGroup}: ${columns.join(', ')}`;
}

/** The emulator answers any query, but reports the indexes that it would need. */
async function missingIndexes(projectId, host) {
  // The report is undocumented, so one query makes sure that it is still kept.
  await runQuery(projectId, host, {
    from: [{collectionId: 'absences'}],
    orderBy: ['toDate', 'fromDate'].map(fieldPath => ({field: {fieldPath}})),
  });
  const {reports} = await ask(
    host,
    `emulator/v1/projects/${projectId}:indexUsage?database=${databaseOf(projectId)}`,
  );
  assert.ok(reports?.length, 'The emulator no longer reports its indexes.');
  const used = reports.map(({index}) =>
    describeIndex({...index, collectionGroup: index.name.split('/').at(-3)}),
  );
  return difference(used, indexes.map(describeIndex));
}

const collectionOf = ({path}) =>
  path
    .split('/')
    .filter((_, index) => index % 2 === 0)
    .join('/*/');

/** A TTL policy passes over a value that is not a timestamp. */
const willBePurged = ({path, purgeAt}) =>
  purgeAt.timestampValue &&
  fieldOverrides.some(
    ({collectionGroup, fieldPath, ttl}) =>
      ttl &&
      fieldPath === 'purgeAt' &&
      collectionGroup === path.split('/').at(-2),
  );

/** Fails if a test did what only the emulator lets pass. */
export async function auditDatabase(projectId, host = SHARED_HOST) {
  const [unindexed, documents] = await Promise.all([
    missingIndexes(projectId, host),
    storedDocuments(projectId, host),
  ]);
  const unpurged = documents.filter(
    each => each.purgeAt && !willBePurged(each),
  );
  const unlisted = difference(
    documents.map(collectionOf),
    Object.keys(READERS),
  );
  const faults = uniq([
    ...unindexed.map(index => `firestore.indexes.json lacks ${index}`),
    ...unpurged.map(each => `No TTL policy purges ${collectionOf(each)}`),
    ...unlisted.map(name => `test/support/collections.ts lacks ${name}`),
  ]);
  assert.ok(faults.length === 0, faults.join('\n'));
}
