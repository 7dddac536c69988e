import {FirebaseError} from 'firebase/app';
import {
  collection,
  doc,
  getDocsFromServer,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';
import {backend} from '..';
import type {Staff} from '../../domain/model/staff';
import {type SyncedName, syncedSchemas} from '../../domain/model/synced';
import {seesOwnPartOf} from '../../domain/permissions';
import {refuse} from '../../domain/refusal';
import {ifReachable} from './reach';

export const salonRef = ({salonId}: Pick<Staff, 'salonId'>) =>
  doc(backend().db, 'salons', salonId);

/** The rules refuse a query that could match more than its asker may see. */
function ownPart(me: Staff, name: SyncedName) {
  if (name !== 'inbox' && !seesOwnPartOf(me, name)) return [];
  return name === 'clients'
    ? [where('staffIds', 'array-contains', me.id)]
    : [where('staffId', '==', me.id)];
}

export const visible = (
  me: Staff,
  name: SyncedName,
  ...constraints: QueryConstraint[]
) =>
  query(collection(salonRef(me), name), ...ownPart(me, name), ...constraints);

export function refuseRead(error: unknown): never {
  const code = error instanceof FirebaseError ? error.code : undefined;
  if (code === 'permission-denied') refuse('forbidden');
  refuse(code === 'unavailable' ? 'needs_connection' : 'unexpected');
}

/** Asks the server, since offline the cache would answer "nothing". */
export async function fetchVisible<Name extends SyncedName>(
  me: Staff,
  name: Name,
  ...constraints: QueryConstraint[]
) {
  const {docs} = await ifReachable('needs_connection', () =>
    getDocsFromServer(visible(me, name, ...constraints)).catch(refuseRead),
  );
  return docs.map(snapshot => syncedSchemas[name].parse(snapshot.data()));
}
