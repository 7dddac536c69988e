import {freeTimes} from '../../../../src/domain/guest/freeTimes';
import {scopeOfSlug} from '../../data/slugs';
import type {GuestHandlers} from '../../gate/calls';
import {createBooking} from './create';
import {cancelBooking, getBooking, moveBooking, slotsForMove} from './manage';
import {readMenu, readOffers, readSearch} from './reads';

export const guestHandlers: GuestHandlers = {
  'menu.get': async ({slug}, context) =>
    readMenu(await scopeOfSlug(context, slug)),

  async 'slots.list'(input, context) {
    const scope = await scopeOfSlug(context, input.slug);
    const {offers} = await readOffers(scope, input);
    return freeTimes(await readSearch(scope, offers, input), context.clock());
  },

  'booking.create': createBooking,
  'booking.get': getBooking,
  'booking.slots': slotsForMove,
  'booking.move': moveBooking,
  'booking.cancel': cancelBooking,
};
