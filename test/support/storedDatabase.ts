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
