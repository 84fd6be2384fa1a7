const STEPS = 12;

export const centreOf = async locator => {
  // Waits until it is in view and has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const nextFrame = page =>
  page.evaluate(() => new Promise(requestAnimationFrame));

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

const fingersOn = async page => {
  const session = await page.context().newCDPSession(page);
  const send =
    type =>
    (points = []) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map((point, id) => ({ ...point, id })),
      });
  return {
    down: send('touchStart'),
    move: send('touchMove'),
    up: send('touchEnd'),
  };
};

const mouseOn = ({ mouse }) => ({
  down: ([{ x, y }]) => mouse.move(x, y).then(() => mouse.down()),
  move: ([{ x, y }]) => mouse.move(x, y),
  up: () => mouse.up(),
});

const trace = async (
  page,
  pointer,
  paths,
  { hold = 0, whileHeld, beforeRelease } = {},
) => {
  await pointer.down(paths.map(([from]) => from));
  // A long press is a length of time by the page's own timers, however late they run.
  await page.evaluate(
    ms => new Promise(resolve => setTimeout(resolve, ms)),
    hold,
  );
  await whileHeld?.();
  for (let step = 1; step <= STEPS; step++) {
    await pointer.move(
      paths.map(([from, to]) => between(from, to, step / STEPS)),
    );
    await nextFrame(page);
  }
  await beforeRelease?.();
  await pointer.up();
};

/** Drags with a real touch on a touch screen, and with the mouse elsewhere. */
export const drag = async (page, from, to, options) => {
  const touch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  await trace(
    page,
    touch ? await fingersOn(page) : mouseOn(page),
    [[from, to]],
    options,
  );
};

export const pinch = async (page, { x, y }, fromGap, toGap) => {
  const paths = [-0.5, 0.5].map(side => [
    { x: x + side * fromGap, y },
    { x: x + side * toGap, y },
  ]);
  await trace(page, await fingersOn(page), paths);
};
