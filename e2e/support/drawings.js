import { drag } from './gestures.js';

export const tool = (page, name) =>
  page.getByRole('toolbar').getByRole('button', { name, exact: true });

/** Where the sheet is on screen, once it is drawn and has stopped moving. */
export const sheetBox = async page => {
  const canvas = page.getByTestId('drawing-canvas');
  await canvas.locator('img').first().waitFor({ state: 'attached' });
  // A trial waits for the canvas to be still, with no closing sheet over it.
  await canvas.click({ trial: true });
  return page.getByTestId('drawing-page').boundingBox();
};

/** Gestures on the canvas, at `[x, y]` whole screen points from its middle. */
export const handOn = async page => {
  await sheetBox(page);
  const box = await page.getByTestId('drawing-canvas').boundingBox();
  const at = ([x, y]) => ({
    x: Math.round(box.x + box.width / 2) + x,
    y: Math.round(box.y + box.height / 2) + y,
  });
  return {
    at,
    drag: (from, to, options) => drag(page, at(from), at(to), options),
    tap: point => tapAt(page, at(point)),
  };
};

export const tapAt = async (page, { x, y }) =>
  (await page.evaluate(() => navigator.maxTouchPoints > 0))
    ? page.touchscreen.tap(x, y)
    : page.mouse.click(x, y);

export const enterLength = async (page, mm) => {
  await page.getByRole('button', { name: 'Enter length' }).click();
  await page.getByLabel('Real length').fill(String(mm));
  await page.getByRole('button', { name: 'Set scale' }).click();
};
