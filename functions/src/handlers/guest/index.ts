import {freeTimes} from '../../../../src/domain/guest/freeTimes';
import {offersFor} from '../../../../src/domain/guest/menu';
import {atSlug} from '../../data/slugs';
import type {GuestHandlers} from '../../gate/calls';
import {createBooking} from './create';
import {cancelBooking, getBooking, moveBooking, slotsForMove} from './manage';
import {readMenu, readSearch, readVisit} from './reads';

export const guestHandlers: GuestHandlers = {
  'menu.get': ({slug}, context) => atSlug(context, slug, readMenu),

  'slots.list': (input, context) =>
    atSlug(context, input.slug, async scope => {
      scope.read.ahead([scope.data.revisions.diary]);
      const {services, team} = await readVisit(scope, input);
      const search = await readSearch(scope, offersFor(services, team), input);
      return freeTimes(search, context.clock());
    }),

  'booking.create': createBooking,
  'booking.get': getBooking,
  'booking.slots': slotsForMove,
  'booking.move': moveBooking,
  'booking.cancel': cancelBooking,
};
