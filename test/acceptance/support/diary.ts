/** Ways to reach bookings, on the screen and in the database. */
export function diaryOf(app, salon) {
  const {page} = app;
  return {
    group: name => page.getByRole('group', {name, exact: true}),
    dialog: name => page.getByRole('dialog', {name, exact: true}),
    card: ({id}) => page.getByTestId(`booking-${id}`),
    row: ({id}) =>
      page.getByTestId(`booking-row-${id}`).filter({visible: true}),

    tapIn: (part, name) =>
      app.tap(part.getByRole('button', {name, exact: true})),

    stored: async ({id}) =>
      (await salon.stored('bookings')).find(each => each.id === id),

    /** Keeps the app's status changes waiting. Returns what lets them go. */
    async holdChanges(answer = route => route.continue()) {
      let release;
      const released = new Promise(resolve => (release = resolve));
      await page.route('**/staffApi', route =>
        route.request().postData()?.includes('booking.setStatus')
          ? released.then(() => answer(route))
          : route.continue(),
      );
      return release;
    },
  };
}
