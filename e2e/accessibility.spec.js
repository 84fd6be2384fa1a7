import AxeBuilder from '@axe-core/playwright';
import { button, heading, isWide } from './support/app.js';
import { expect, test } from './support/test.js';

const SCREENS = {
  '/': 'Home',
  '/members': 'Members & Vehicles',
  '/company': 'Company',
  '/settings': 'Settings',
};

const expectAccessible = async (page, title) => {
  await expect(heading(page, title)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  // A sheet that is still fading in has less contrast than it comes to rest with.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${title}: ${id}: ${node.html}`),
    );
    expect(found).toEqual([]);
  }).toPass({ timeout: 30_000 });
};

test('the account screens meet WCAG AA, light on a phone and dark on a desktop', async ({
  page,
  demo,
  openAs,
}) => {
  await page.emulateMedia({ colorScheme: isWide(page) ? 'dark' : 'light' });
  await page.goto('/');
  await expectAccessible(page, 'Renosite');
  for (const [path, title] of Object.entries(SCREENS)) {
    await openAs(demo.admin, path);
    await expectAccessible(page, title);
  }
  await button(page, 'Change password').click();
  await expect(
    page.getByRole('dialog', { name: 'Change password' }),
  ).toBeVisible();
  await expectAccessible(page, 'Change password');
});
