import {onEachCall} from './network';

/** Ways to reach bookings, on the screen and in the database. */
export function diaryOf(app, salon) {
  const {page} = app;
  return {
    card: ({id}) => page.getByTestId(`booking-${id}`),
    block: ({id}) =>
      page.getByRole('button').and(page.getByTestId(`block-${id}`)),
    row: ({id}) =>
      page.getByTestId(`booking-row-${id}`).filter({visible: true}),

    stored: async ({id}) =>
      (await salon.stored('bookings')).find(each => each.id === id),

    /** Keeps the app's status changes waiting. Returns what lets them go. */
    async holdChanges(answer = route => route.continue()) {
      let release;
      const released = new Promise(resolve => (release = resolve));
      await onEachCall(page, 'booking.setStatus', route =>
        released.then(() => answer(route)),
      );
      return release;
    },
  };
}
