import {range} from 'es-toolkit';

const STEPS = 8;

const wayBetween = (from, to) =>
  range(1, STEPS + 1).map(step => ({
    x: from.x + ((to.x - from.x) * step) / STEPS,
    y: from.y + ((to.y - from.y) * step) / STEPS,
  }));

function pointer({press, move, release}) {
  let at;
  async function follow(way) {
    for (const point of way) await move((at = point));
  }
  return {
    down: point => press((at = point)),
    moveTo: point => follow(wayBetween(at, point)),
    up: () => release(at),
    async swipe(from, to) {
      const [first, ...rest] = wayBetween(from, to);
      // Sent together, or a slow machine would make a long press of it.
      await Promise.all([press(from), move(first)]);
      await follow(rest);
      await release(to);
    },
  };
}

/** A mouse, and real touches, which the browser is free to scroll with. */
export async function pointersOf(page) {
  const session = await page.context().newCDPSession(page);
  const click = type => point =>
    session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      button: 'left',
      clickCount: 1,
    });
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  return {
    mouse: pointer({
      press: click('mousePressed'),
      move: click('mouseMoved'),
      release: click('mouseReleased'),
    }),
    finger: pointer({
      press: point => touch('touchStart', point),
      move: point => touch('touchMove', point),
      release: () => touch('touchEnd'),
    }),
  };
}

export async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}
