/** A row or a card, by the words that its name starts with. */
export const row = (within, title) =>
  within.getByRole('button', {name: new RegExp(`^${title}`)});

export async function openSetting(app, title) {
  await app.tab('Beállítások');
  await app.tap(row(app.page, title));
}

/** Picks an option in the sheet of a field. */
export async function choose({page}, label, option) {
  await row(page, label).click();
  await page.getByRole('radio', {name: option, exact: true}).click();
}

export async function setTime({page}, label, time) {
  await row(page, label).click();
  await page.getByLabel('Pontos idő').fill(time);
  await page.keyboard.press('Enter');
}

export const answer = ({page}, question, button) =>
  page
    .getByRole('dialog', {name: question})
    .getByRole('button', {name: button, exact: true})
    .click();
