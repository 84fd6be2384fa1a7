import {
  button,
  buttonStarting,
  choose,
  fieldButton,
  heading,
  isWide,
  openMenu,
  sheet,
  signIn,
  textbox,
} from './support/app.js';
import { expect, test } from './support/test.js';

const DISABLED = 'Account disabled, contact your administrator.';
const NEW_PASSWORD = 'brick mortar trowel';

const openRecord = (page, name) =>
  page.getByRole('main').getByRole('button', { name }).click();

test('acceptance check 1: an issued account signs in to Home, and once inactive is told so', async ({
  page,
  company,
}) => {
  const worker = await company.addUser({ name: 'Sam Site', role: 'staff' });
  await page.goto('/');
  await expect(
    page.getByText('Accounts are issued by your company.'),
  ).toBeVisible();
  await signIn(page, { ...worker, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await signIn(page, worker);
  await expect(heading(page, 'Home')).toBeVisible();

  await page.goto('about:blank');
  await company.admin.patch(`/users/${worker.user.id}`, { active: false });
  await page.goto('/');
  await expect(page.getByText(DISABLED)).toBeVisible();

  await signIn(page, worker);
  await expect(page.getByRole('alert')).toContainText(DISABLED);
});

test('a new worker is invited by link, sets a password, and is put out at once when disabled', async ({
  company,
  openAs,
  newVisitor,
}) => {
  const email = `kim+${company.admin.user.id}@example.com`;
  const office = await openAs(company.admin, '/');
  await office.getByRole('button', { name: /Add your people/ }).click();
  await textbox(office, 'Name').fill('Kim Lee');
  await textbox(office, 'Email').fill(email);
  if (isWide(office)) await textbox(office, 'Email').press('Enter');
  else await button(office, 'Save').click();
  const issued = office.waitForResponse(/\/code$/);
  await button(office, 'Invite').click();
  const { link, code } = await (await issued).json();
  await expect(
    sheet(office).getByText(`${code.slice(0, 4)} ${code.slice(4)}`),
  ).toBeVisible();
  await button(sheet(office), 'Close').click();

  const kim = await newVisitor();
  await kim.goto(link);
  await expect(textbox(kim, 'Email')).toHaveValue(email);
  await button(kim, 'Sign in').click();
  await textbox(kim, 'New password').fill(NEW_PASSWORD);
  await button(kim, 'Save password').click();
  await expect(heading(kim, 'Set a password')).toBeHidden();
  await expect(kim).not.toHaveURL(/code=/);
  await openMenu(kim, 'Settings');
  await button(kim.getByRole('main'), 'Sign out').click();
  await signIn(kim, { email, password: NEW_PASSWORD });
  await expect(heading(kim, 'Home')).toBeVisible();

  await openRecord(office, /Kim Lee/);
  await button(office, 'Disable account').click();
  await button(office, 'Disable').click();
  await expect(kim.getByText(DISABLED)).toBeVisible();
});

test('a new company is led through its first person, vehicle, project and booking', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, '/');
  const save = async (label, text) => {
    await textbox(page, label).last().fill(text);
    await button(page, 'Save').last().click();
  };
  await buttonStarting(page, 'Add your people').click();
  await save('Name', 'Kim Lee');
  await expect(page.getByText('Next step: add a vehicle')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, 'New vehicle')).toBeVisible();
  await save('Name', 'Blue van');
  await expect(page.getByText('Next step: create a project')).toBeVisible();
  await button(page, 'Continue').click();
  await save('Project name', 'Elm kitchen');
  await expect(heading(page, 'Elm kitchen')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Next step: book a crew')).toBeVisible();
  await button(page, 'Continue').click();
  await choose(page, 'People', 'Kim Lee');
  await save('Title', 'Strip out');
  await expect(heading(page, 'Members & Vehicles')).toBeVisible();
  await expect(page.getByText(/^Next step/)).toHaveCount(0);
});

test('a dialog opened inside another starts in its first field', async ({
  company,
  openAs,
  isMobile,
}) => {
  test.skip(isMobile, 'A phone raises no keyboard unasked.');
  const page = await openAs(company.admin, '/members?tab=people&add=people');
  await page.getByRole('radio', { name: 'Partner' }).click();
  await button(page, 'New firm').click();
  await expect(heading(page, 'New partner firm')).toBeVisible();
  await expect(textbox(page, 'Name').last()).toBeFocused();
});

test('the first admin sets up the company, then its working calendar', async ({
  page,
  standIn,
}) => {
  const { admin } = await standIn.newCompany({ needs_setup: true });
  await page.goto('/');
  await signIn(page, admin);
  await textbox(page, 'Company name').fill('Tanaka Komuten');
  await expect(fieldButton(page, 'Time zone')).toContainText('Honolulu');
  await choose(page, 'Time zone', 'Asia/Tokyo');
  await textbox(page, 'Your name').fill('Yui Tanaka');
  await button(page, 'Finish set-up').click();
  await expect(page.getByText('Get started: 0 of 4 done')).toBeVisible();

  await openMenu(page, 'Company');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await button(page, 'Add public holidays').click();
  await expect(
    page.getByRole('button', { name: /^Remove \w+ 11 Feb$/ }),
  ).toHaveCount(2);

  await openMenu(page, 'Home');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Company settings saved')).toBeVisible();
  expect(await admin.get('/company')).toMatchObject({
    name: 'Tanaka Komuten',
    time_zone: 'Asia/Tokyo',
    country: 'JP',
    working_days: [1, 2, 3, 4, 5, 6],
    holidays: expect.arrayContaining([expect.stringMatching(/-02-11$/)]),
  });
});

test('addresses, reload and the back button work, and a role opens only its own screens', async ({
  company,
  openAs,
}) => {
  await company.admin.post('/vehicles', { name: 'Van 1', capacity: 3 });
  const page = await openAs(company.admin, '/');
  await openMenu(page, 'Members & Vehicles');
  await page.getByRole('tab', { name: /Vehicles/ }).click();
  await expect(page).toHaveURL(/\/app\/members\?tab=vehicles$/);
  await page.goBack();
  await expect(heading(page, 'Home')).toBeVisible();
  await page.goForward();
  await page.reload();
  await openRecord(page, /Van 1/);
  await expect(
    button(isWide(page) ? page : sheet(page), 'Retire vehicle'),
  ).toBeVisible();

  if (isWide(page)) {
    await openMenu(page, 'Settings');
    await expect(heading(page, 'Settings')).toBeVisible();
    await page.goBack();
    await expect(heading(page, 'Members & Vehicles')).toBeVisible();
  }

  await openAs(
    await company.addUser({ name: 'Sam Site', role: 'staff' }),
    '/members',
  );
  await expect(page.getByText('Not for your role')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app starts with no signal and marks what it shows as a saved copy', async ({
    company,
    openAs,
    context,
  }) => {
    await company.addUser({ name: 'Sam Site', role: 'staff' });
    const page = await openAs(company.admin, '/members');
    await expect(page.getByText('Sam Site')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText('Sam Site')).toBeVisible();
    await expect(page.getByText(/Saved copy, fetched/).last()).toBeVisible();

    await openMenu(page, 'Home');
    await expect(page).toHaveURL(/\/app\/$/);
    await page.reload();
    await expect(heading(page, 'Home')).toBeVisible();

    const kept = await page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0]);
      return (await cache.keys()).map(request => new URL(request.url).pathname);
    });
    expect(kept.filter(path => !path.startsWith('/app/'))).toEqual([]);
  });
});

test('an invitation opened in a phone’s browser offers the app', async ({
  page,
  isMobile,
}) => {
  await page.goto('/app/sign-in?email=sam%40example.com&code=12345678');
  await expect(textbox(page, 'Code')).toHaveValue('12345678');
  await expect(button(page, 'Open in the app')).toHaveCount(isMobile ? 1 : 0);
});
