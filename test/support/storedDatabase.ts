import {mapValues} from 'es-toolkit';
import {Timestamp} from 'firebase-admin/firestore';

/** JSON has neither of these types, so a fixture marks them. */
function decoded(value) {
  if (value?.$timestamp) return Timestamp.fromDate(new Date(value.$timestamp));
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** Writes a fixture of documents by path, past every converter. */
export function loadDatabase(db, documents) {
  const batch = db.batch();
  for (const [path, fields] of Object.entries(documents)) {
    batch.create(db.doc(path), mapValues(fields, decoded));
  }
  return batch.commit();
}

/** Each document at any depth as one line: its path, then its fields. */
export async function everyDocument(parent) {
  const collections = await parent.listCollections();
  const refs = await Promise.all(collections.map(each => each.listDocuments()));
  const found = await Promise.all(
    refs
      .flat()
      .map(async ref => [
        `${ref.path} ${JSON.stringify((await ref.get()).data())}`,
        ...(await everyDocument(ref)),
      ]),
  );
  return found.flat();
}
