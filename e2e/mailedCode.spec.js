import { startFirm } from '../test/support/firm.js';
import { startMailServer } from '../test/support/mailServer.js';
import { button, heading, textbox } from './support/app.js';
import { expect, test as base } from './support/test.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the names in this pattern.
  mailing: async ({}, use) => {
    let stopPost;
    const post = await startMailServer({ after: stop => (stopPost = stop) });
    const firm = await startFirm({ env: { SMTP_URL: post.url } });
    await use({ firm, post });
    await firm.stop();
    stopPost();
  },
});

test('someone who has forgotten their password signs in with a code that is emailed to them', async ({
  page,
  mailing: { firm, post },
}) => {
  const { email } = firm.staff.user;
  await page.goto(`${firm.url}/app/`);
  await page.getByRole('tab', { name: 'One-time code' }).click();
  await textbox(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await expect(page.getByText(/a code is on its way/)).toBeVisible();

  await firm.runJobs();
  expect(post.recipients()).toEqual([email]);
  await textbox(page, 'Code').fill(post.mails[0].text.match(/\d{8}/)[0]);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Set a password')).toBeVisible();
});
