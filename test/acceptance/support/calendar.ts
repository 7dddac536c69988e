import {toMinute} from '../../../src/domain/time';

// A salon open from 9 to 18 is drawn with an hour to spare at both ends.
const SHOWN = {from: 8 * 60, to: 19 * 60};

export const column = (page, name = 'Kovács Rita', day = 'márc. 3., szerda') =>
  page.getByRole('group', {name: `${name}, ${day}`});

/** Where in the window a column shows that time. */
export async function pointAt(dayColumn, time) {
  const {x, y, width, height} = await dayColumn.boundingBox();
  const share = (toMinute(time) - SHOWN.from) / (SHOWN.to - SHOWN.from);
  return {x: x + width / 2, y: y + height * share};
}

export async function tapGap(app, dayColumn, time) {
  const {x, y} = await pointAt(dayColumn, time);
  await app.tap({click: () => app.page.mouse.click(x, y)});
}
