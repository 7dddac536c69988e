const STEPS = 8;

/** A mouse, with the same three moves as `finger`. */
export const mouse = page => ({
  async down({x, y}) {
    await page.mouse.move(x, y);
    await page.mouse.down();
  },
  moveTo: ({x, y}) => page.mouse.move(x, y, {steps: STEPS}),
  up: () => page.mouse.up(),
});

/** Real touches, which the browser is free to scroll with. */
export async function finger(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  let at;
  return {
    down: point => touch('touchStart', (at = point)),
    async moveTo(point) {
      for (let step = 1; step <= STEPS; step++) {
        const along = axis =>
          at[axis] + ((point[axis] - at[axis]) * step) / STEPS;
        await touch('touchMove', {x: along('x'), y: along('y')});
      }
      at = point;
    },
    up: () => touch('touchEnd'),
  };
}

export async function swipe(pointer, from, to) {
  await pointer.down(from);
  await pointer.moveTo(to);
  await pointer.up();
}

export async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}
