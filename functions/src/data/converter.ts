import {
  type DocumentData,
  FieldValue,
  type FirestoreDataConverter,
  Timestamp,
} from 'firebase-admin/firestore';

/** A TTL policy needs `purgeAt` as a timestamp; the code wants a number. */
function toStored({purgeAt, ...fields}: DocumentData): DocumentData {
  return typeof purgeAt === 'number'
    ? {...fields, purgeAt: Timestamp.fromMillis(purgeAt)}
    : fields;
}

function fromStored(stored: DocumentData): DocumentData {
  const {purgeAt, ...fields} = stored;
  delete fields.syncedAt;
  return purgeAt instanceof Timestamp
    ? {...fields, purgeAt: purgeAt.toMillis()}
    : fields;
}

export const serverOnly = <T>(): FirestoreDataConverter<T> => ({
  toFirestore: (value: unknown) => toStored(value as DocumentData),
  fromFirestore: snapshot => fromStored(snapshot.data()) as T,
});

/**
 * Stamps each write with the time that devices' listeners go by. Only `set`
 * and `create` pass through a converter, so such a document is never `update`d.
 */
export const synced = <T>(): FirestoreDataConverter<T> => ({
  ...serverOnly<T>(),
  toFirestore: (value: unknown) => ({
    ...toStored(value as DocumentData),
    syncedAt: FieldValue.serverTimestamp(),
  }),
});
