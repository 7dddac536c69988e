import {randomUUID} from 'node:crypto';
import {salonData} from '../../functions/src/data/collections';
import {runTransaction} from '../../functions/src/data/transaction';
import {newPhone} from './apiClient';

/** A Friday, far enough ahead to be moved or cancelled online. */
export const FRIDAY = '2027-03-05';

/** A guest who has proved her number to the salon. */
export async function verifiedGuest(server, {slug}, phone = newPhone()) {
  const token = await server.guestToken(slug, phone);
  return {
    phone,
    /** Unless told otherwise: a haircut with anyone, on Friday at 10:00. */
    book: (fields = {}) =>
      server.guestCall('booking.create', {
        slug,
        token,
        id: randomUUID(),
        fullName: 'Török Éva',
        serviceIds: ['cut'],
        date: FRIDAY,
        time: '10:00',
        ...fields,
      }),
  };
}

/** Sets fields of a stored record, such as `services/cut`, past the operations. */
export const patch = ({db}, salon, path, fields) =>
  runTransaction(salonData(db, salon.id), async (_, tx) =>
    tx.update(db.doc(`salons/${salon.id}/${path}`), fields),
  );
