import {toMinute} from '../../../src/domain/time';

// A salon open from 9 to 18 is drawn with an hour to spare at both ends.
const SHOWN = {from: 8 * 60, to: 19 * 60};

export const column = (page, name = 'Kovács Rita', day = 'márc. 3., szerda') =>
  page.getByRole('group', {name: `${name}, ${day}`});

/** Where within itself a column shows that time. */
function offsetOf({width, height}, time) {
  const share = (toMinute(time) - SHOWN.from) / (SHOWN.to - SHOWN.from);
  return {x: width / 2, y: height * share};
}

/** Where in the window a column shows that time. */
export async function pointAt(dayColumn, time) {
  const box = await dayColumn.boundingBox();
  const {x, y} = offsetOf(box, time);
  return {x: box.x + x, y: box.y + y};
}

export async function tapGap(app, dayColumn, time) {
  const position = offsetOf(await dayColumn.boundingBox(), time);
  await app.tap(dayColumn, {position});
}
