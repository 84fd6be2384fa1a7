import { readFile } from 'node:fs/promises';
import { button, choose, chooseFiles } from './support/app.js';
import { expect, test } from './support/test.js';

const chooseCsv = (page, name, text) =>
  chooseFiles(page, name, {
    name: 'jobs.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });

test('a spreadsheet is mended, matched, asked about, imported and exported', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, '/import/projects');
  await chooseCsv(page, 'Choose a file', 'Name,Start\nLoft,someday');
  await expect(
    page.getByText('Start date “someday” is not a real date'),
  ).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await chooseCsv(
    page,
    'Change file',
    'Jobs 2027\n\nBaustelle;Start;Status\nKüche;3/4/2027;On hold',
  );
  await choose(page, 'Name', 'Baustelle');
  await button(page, 'Month, day, year').click();
  await expect(page.getByText('Start date: 4 Mar 2027')).toBeVisible();
  await choose(page, 'Date order', 'Day, month, year');
  await expect(
    page.getByText('Start date: 3 Apr 2027 · Status: On hold'),
  ).toBeVisible();
  await button(page, 'Import 1 row').click();
  await expect(page.getByText('Imported: 1 new, 0 already here')).toBeVisible();

  await page.goto('/app/import/projects');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Küche,,,2027-04-03,,On hold',
  );
});
