import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {rootData, salonData} from '../../functions/src/data/collections';
import {SetupError} from '../support/command';

/** The collections of the salon that has this slug. */
export async function findSalon(projectId: string, slug: string) {
  const db = getFirestore(initializeApp({projectId}));
  const holder = (await rootData(db).slugs.doc(slug).get()).data();
  if (!holder) throw new SetupError(`No salon has the slug ${slug}.`);
  return salonData(db, holder.salonId);
}
