/** The button whose name starts with that text, such as a row or a picker. */
export const row = (within, start) =>
  within.getByRole('button', {name: new RegExp(`^${start}`)});

/** Taps a button of the sheet or question with that title. */
export const answer = (app, title, name) =>
  app.tapIn(app.page.getByRole('dialog', {name: title}), name);

export async function typeTime(app, label, time) {
  await app.tap(row(app.page, label));
  await app.field('Pontos idő').fill(time);
  await app.field('Pontos idő').press('Enter');
}

export async function openSetting(app, name) {
  await app.tab('Beállítások');
  await app.tap(row(app.page, name));
}
