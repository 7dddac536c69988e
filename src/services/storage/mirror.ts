import {chunk, difference, isEqual, noop} from 'es-toolkit';
import {z} from 'zod';
import {device} from '..';
import {instant} from '../../domain/model/fields';
import {type Identity, identity} from '../../domain/model/identity';
import {salon} from '../../domain/model/salon';
import {
  SYNCED_NAMES,
  type SyncedName,
  type SyncedRecords,
  syncedSchemas,
} from '../../domain/model/synced';
import {syncCursor} from '../../domain/syncCursor';
import {fingerprintOf, type Records, rowsOf} from './rows';
import {inTurn, parseStored} from './stored';

const PREFIX = 'mirror/';
const HEAD_KEY = `${PREFIX}head`;

/** The SQLite of older Androids takes fewer than a thousand in a statement. */
const KEYS_AT_ONCE = 500;

/**
 * Rises whenever a synced record gains a field. An older release drops fields
 * that it does not know, so a copy of its making has to be fetched again.
 */
export const COPY_VERSION = 1;

const summary = z.object({
  owner: identity,
  salon,
  publicUrl: z.string(),
  window: z.object({from: z.iso.date(), to: z.iso.date()}),
  view: z.string(),
  cursors: z.partialRecord(z.enum(SYNCED_NAMES), syncCursor),
  lastSyncedAt: instant.nullable(),
});

/**
 * Written after the rows, with the fingerprint of each. A copy that a crash or
 * a second tab has left half changed therefore never passes for whole.
 */
const head = z
  .object({
    version: z.number().default(1),
    summary,
    fingerprints: z.record(z.string(), z.number()),
  })
  .nullable();

type Fingerprints = Record<string, number>;

export type SalonCopy = z.infer<typeof summary> & {records: Records};

async function readHead() {
  const stored = parseStored(head, await device().storage.getItem(HEAD_KEY));
  return stored?.version === COPY_VERSION ? stored : null;
}

const storedKeys = async () =>
  (await device().storage.getAllKeys()).filter(key => key.startsWith(PREFIX));

async function remove(keys: string[]) {
  for (const some of chunk(keys, KEYS_AT_ONCE)) {
    await device().storage.removeMany(some);
  }
}

const removeAll = () => storedKeys().then(remove).catch(noop);

async function readCollection<Name extends SyncedName>(
  name: Name,
  fingerprints: Fingerprints,
) {
  const schema = z.array(syncedSchemas[name]);
  const keys = Object.keys(fingerprints).filter(key =>
    key.startsWith(`${PREFIX}${name}/`),
  );
  const records: SyncedRecords[Name][] = [];
  for (const some of chunk(keys, KEYS_AT_ONCE)) {
    const texts = await device().storage.getMany(some);
    for (const key of some) {
      const row = parseStored(schema, texts[key]);
      if (fingerprintOf(row) !== fingerprints[key]) {
        throw new Error(`${key} belongs to another copy.`);
      }
      records.push(...row);
    }
  }
  return records;
}

async function read(owner: Identity): Promise<SalonCopy> {
  const stored = await readHead();
  if (!stored || !isEqual(stored.summary.owner, owner)) {
    throw new Error('There is no copy of hers.');
  }
  const {fingerprints} = stored;
  return {
    ...stored.summary,
    records: {
      staff: await readCollection('staff', fingerprints),
      services: await readCollection('services', fingerprints),
      exceptionDays: await readCollection('exceptionDays', fingerprints),
      absences: await readCollection('absences', fingerprints),
      absenceReasons: await readCollection('absenceReasons', fingerprints),
      clients: await readCollection('clients', fingerprints),
      bookings: await readCollection('bookings', fingerprints),
      inbox: await readCollection('inbox', fingerprints),
    },
  };
}

/** Compares with the store and not with memory, as another tab writes it too. */
async function write({records, ...rest}: SalonCopy) {
  const before = await readHead().catch(() => null);
  const present = new Set(await storedKeys());
  const fingerprints: Fingerprints = {};
  const changed: Record<string, string> = {};
  for (const [name, row] of rowsOf(records)) {
    const key = PREFIX + name;
    fingerprints[key] = fingerprintOf(row);
    if (!present.has(key) || fingerprints[key] !== before?.fingerprints[key]) {
      changed[key] = JSON.stringify(row);
    }
  }
  await device().storage.setMany({
    ...changed,
    [HEAD_KEY]: JSON.stringify({
      version: COPY_VERSION,
      summary: rest,
      fingerprints,
    }),
  });
  await remove(
    difference([...present], [HEAD_KEY, ...Object.keys(fingerprints)]),
  );
}

/** A damaged or full store is emptied, which only costs a resync. */
const orWipe = <Result>(job: () => Promise<Result>) =>
  inTurn(() => job().catch(() => removeAll().then(() => null)));

/** The salon as it was last synced, kept between starts. Nothing here fails. */
export const mirror = {
  read: (owner: Identity) => orWipe(() => read(owner)),
  write: (copy: SalonCopy) => orWipe(() => write(copy)),
  wipe: () => inTurn(removeAll),
};
