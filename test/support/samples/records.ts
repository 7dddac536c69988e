import {randomUUID} from 'node:crypto';
import {memoize, once} from 'es-toolkit';
import {addDays} from '../../../src/domain/time';
import {newEmail} from '../apiClient';
import {patch} from '../guest';
import {uploadPhoto} from '../images';

export const SERVICE = {
  name: 'Melír',
  category: 'Festés',
  durationMin: 60,
  priceHuf: 9000,
  gapStartMin: 20,
  gapMin: 20,
  cleanupMin: 5,
};

/** Beyond the horizon, and so out of the guests' way. */
export const LATER = '2027-08-20';

/** Records that are a member's own, each made when it is first needed. */
export function recordsIn(server, salon) {
  const {owner} = salon;
  const ref = path => server.db.doc(`salons/${salon.id}/${path}`);
  const made = async (op, fields) => {
    const id = randomUUID();
    await owner.call(op, {id, ...fields});
    return id;
  };

  let visits = 0;
  const visit = me => ({
    staffId: me.id,
    date: addDays(LATER, (visits += 1)),
    override: true,
  });
  const newBooking = me => salon.book(visit(me));
  const booking = memoize(newBooking);
  const clientId = async me => (await booking(me)).clientId;
  const photo = memoize(async me => {
    const onCard = {id: randomUUID(), clientId: await clientId(me)};
    await uploadPhoto(owner, onCard);
    return onCard;
  });

  return {
    made,
    visit,
    booking,
    clientId,
    photo,
    newClientId: async () => (await salon.addClient()).id,
    serviceId: once(() => made('service.create', SERVICE)),
    staffId: once(() => made('staff.add', {name: 'Tóth Lili'})),
    inviteeId: () =>
      made('staff.invite', {
        name: 'Papp Dóra',
        contact: newEmail(),
        role: 'staff',
      }),

    async seenBooking(me, status = 'confirmed') {
      const {id} = await booking(me);
      await patch(server, salon, `bookings/${id}`, {
        status,
        previousStatus: 'confirmed',
        updatedAt: 1,
      });
      return {id, updatedAt: 1};
    },

    failedTextId: memoize(async me => {
      const {id} = await newBooking(me);
      const text = (await salon.stored('notifications')).find(
        ({bookingId, kind}) => bookingId === id && kind !== 'reminder',
      );
      await patch(server, salon, `notifications/${text.id}`, {
        status: 'failed',
      });
      return text.id;
    }),

    async inboxItemId(me) {
      const id = randomUUID();
      await ref(`inbox/${id}`).set({id, staffId: me.id, read: false});
      return id;
    },
  };
}
