import { expect } from '@playwright/test';
import { drag } from './gestures.js';

export const barNamed = (page, name) =>
  page.getByTestId('timeline-bar').and(page.getByLabel(name));

/** The box of something on a timeline, once it lies there and nothing is still being saved. */
export const boxOf = async (page, locator) => {
  await expect(page.getByTestId('timeline-ghost')).toHaveCount(0);
  await expect(locator).toBeVisible();
  const box = await locator.boundingBox();
  return { ...box, right: box.x + box.width, middle: box.y + box.height / 2 };
};

/** Picks something up, by a long press where there is a finger, and drops it once the chart reads `landsOn`. */
export const carry = async (page, from, to, landsOn) => {
  const touch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  await drag(page, from, to, {
    whileHeld: () =>
      touch && expect(page.getByTestId('timeline-ghost')).toBeAttached(),
    beforeRelease: () =>
      expect(page.getByTestId('timeline-hint')).toHaveValue(landsOn),
  });
};
