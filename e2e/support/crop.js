import { drag } from './gestures.js';

/** Where the frame is, once its picture has loaded and it has stopped moving. */
export const frameBox = async page => {
  const frame = page.getByTestId('crop-frame');
  await page
    .getByTestId('crop-canvas')
    .locator('img')
    .first()
    .evaluate(image => image.decode());
  await frame.scrollIntoViewIfNeeded();
  return frame.boundingBox();
};

/** A point of the frame: (0, 0) is its top left corner and (1, 1) the opposite. */
export const pointOfFrame = async (page, across, down) => {
  const { x, y, width, height } = await frameBox(page);
  return { x: x + width * across, y: y + height * down };
};

/** Drags one point of the frame to another, both as `pointOfFrame` takes them. */
export const dragFrame = async (page, from, to, options) =>
  drag(
    page,
    await pointOfFrame(page, ...from),
    await pointOfFrame(page, ...to),
    options,
  );
