import { makePdf } from '../test/support/documents.js';
import { addDrawing, markupOn, viewerOf } from '../test/support/drawings.js';
import { addProject } from '../test/support/projects.js';
import { readSample, withSamples } from '../test/support/samples.js';
import { button, chooseFiles } from './support/app.js';
import {
  enterLength,
  handOn,
  sheetBox,
  tapAt,
  tool,
} from './support/drawings.js';
import { drag, pinch } from './support/gestures.js';
import { expect, test } from './support/test.js';

const SQUARE = { box: [0, 0, 800, 800] };

const onSheet = (page, text) =>
  page.getByTestId('drawing-canvas').getByText(text, { exact: true });

const newDrawing = async ({ admin }, fields) =>
  addDrawing(admin, (await addProject(admin)).id, {
    bytes: makePdf([SQUARE]),
    ...fields,
  });

const savedMarkups = async ({ admin }, drawing) =>
  (await admin.get(`/markups?drawing_id=${drawing.id}`)).items;

const savedKinds = (company, drawing) =>
  expect.poll(async () =>
    (await savedMarkups(company, drawing)).map(one => one.kind).sort(),
  );

/** The panel is a sheet on a phone, and always open on a desktop. */
const inLayers = async (page, isMobile, role, name) => {
  if (isMobile) await button(page, 'Layers').click();
  await page.getByRole(role, { name, exact: true }).click();
  if (isMobile) await button(page, 'Close').click();
  await sheetBox(page);
};

test('Acceptance 8: a rectangle twice a 1000 mm line wide and one high is 2.00 m² and 6000 mm', async ({
  company,
  openAs,
}) => {
  const project = await addProject(company.admin);
  const page = await openAs(company.admin, `${project.url}?pane=drawings`);
  await chooseFiles(page, 'Open a PDF or image', {
    name: 'Plans.pdf',
    mimeType: 'application/pdf',
    buffer: makePdf([{}, SQUARE]),
  });
  await button(page, 'Page 2').click();

  await tool(page, 'Calibrate').click();
  const hand = await handOn(page);
  await hand.drag([-100, -120], [0, -120]);
  await enterLength(page, 0);
  await expect(page.getByText('Length must be more than 0.')).toBeVisible();
  await page.getByLabel('Real length').fill('1000');
  await button(page, 'Set scale').click();

  await tool(page, 'Area').click();
  for (const corner of [
    [-100, -50],
    [100, -50],
    [-100, 50],
    [100, 50],
  ])
    await hand.tap(corner);
  await expect(page.getByText(/This outline crosses itself/)).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  for (const corner of [
    [100, 50],
    [-100, 50],
    [-100, -50],
  ])
    await hand.tap(corner);
  await expect(onSheet(page, '2.00 m²')).toBeVisible();

  await tool(page, 'Perimeter').click();
  await hand.drag([-100, -50], [100, 50]);
  await expect(page.getByTestId('reading')).toHaveText('6000 mm');
  await button(page, 'Save').click();
  await expect(onSheet(page, '6000 mm')).toBeVisible();

  await tool(page, 'Calibrate').click();
  await hand.tap([-100, -120]);
  await hand.tap([40, -120]);
  await hand.drag([40, -120], [100, -120]);
  await enterLength(page, 1000);
  await expect(onSheet(page, '0.50 m²')).toBeVisible();
  await page.reload();
  await expect(onSheet(page, '3000 mm')).toBeVisible();
});

test('Acceptance 9: the distance tool on an uncalibrated drawing says "Set scale first"', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, viewerOf(await newDrawing(company)));
  await tool(page, 'Distance').click();
  await expect(page.getByText('Set scale first')).toBeVisible();
  await (await handOn(page)).drag([-80, 0], [80, 0]);
  await expect(page.getByTestId('sketch')).toHaveAttribute('d', 'M0 0');
  await button(page, 'Set scale').click();
  await expect(tool(page, 'Calibrate')).toHaveAttribute('aria-pressed', 'true');
});

test('Acceptance 10: hiding the wall layer hides its pen stroke, and ceiling marks remain', async ({
  company,
  openAs,
  isMobile,
}) => {
  const drawing = await newDrawing(company);
  const page = await openAs(company.admin, viewerOf(drawing));
  const [wall, ceiling] = ['wall', 'ceiling'].map(layer =>
    page.getByTestId(`marks-${layer}`),
  );
  await tool(page, 'Pen').click();
  const hand = await handOn(page);
  await hand.drag([-120, -100], [60, -40]);
  await expect(wall).toBeVisible();
  await inLayers(page, isMobile, 'radio', 'Ceiling');
  await tool(page, 'Rectangle').click();
  await hand.drag([-100, 20], [60, 90]);
  await tool(page, 'Text').click();
  await hand.tap([0, 140]);
  await page.getByLabel('Your text').fill('天井 <b>downlight');
  await button(page, 'Add text').click();

  await inLayers(page, isMobile, 'switch', 'Show wall layer');
  await expect(wall).toHaveCount(0);
  await expect(ceiling).toBeVisible();
  await expect(onSheet(page, '天井 <b>downlight')).toBeVisible();

  // A sweep across both takes only what is in sight.
  await tool(page, 'Eraser').click();
  await hand.drag([-30, -130], [-30, 50]);
  await savedKinds(company, drawing).toEqual(['pen', 'text']);
  await button(page, 'Undo').click();
  await savedKinds(company, drawing).toEqual(['pen', 'rect', 'text']);
  await button(page, 'Redo').click();
  await savedKinds(company, drawing).toEqual(['pen', 'text']);
});

test('a finger swipes through Photos, Documents and Drawings', async ({
  company,
  openAs,
  isMobile,
}) => {
  test.skip(!isMobile, 'Needs a touch screen.');
  const drawing = await newDrawing(company);
  const page = await openAs(
    company.admin,
    `/projects/${drawing.project_id}?pane=photos`,
  );
  const swipeTo = async (pane, fromX, toX, to) => {
    await drag(page, { x: fromX, y: 700 }, { x: toX, y: 700 });
    await expect(page).toHaveURL(new RegExp(`pane=${pane}`));
    await expect(to).toBeInViewport();
  };
  const photos = page.getByText('No photos yet');
  const documents = page.getByText(/^PDF · 1 page/);
  const drawings = page.getByRole('button', { name: /No scale/ });
  await expect(photos).toBeInViewport();
  await swipeTo('documents', 340, 30, documents);
  await swipeTo('drawings', 340, 30, drawings);
  await swipeTo('documents', 50, 360, documents);
  await swipeTo('photos', 50, 360, photos);
});

test('F1: a mark on a rotated, cropped page stays where it was drawn at every zoom', async ({
  company,
  openAs,
  isMobile,
}) => {
  const bytes = makePdf([
    { box: [0, 0, 900, 900], cropBox: [50, 80, 850, 780], rotate: 270 },
  ]);
  const drawing = await newDrawing(company, { bytes });
  const page = await openAs(company.admin, viewerOf(drawing));
  await tool(page, 'Rectangle').click();
  const hand = await handOn(page);
  const whole = await sheetBox(page);
  const inUnits = ({ x, y }, sheet) =>
    [x - sheet.x, y - sheet.y].map(
      offset => (offset / sheet.width) * drawing.width_units,
    );
  const near = point => point.map(value => expect.closeTo(value, 1));
  const corner = near(inUnits(hand.at([-5, -8]), whole));
  await hand.drag([-5, -8], [50, 40]);
  await savedKinds(company, drawing).toEqual(['rect']);
  expect((await savedMarkups(company, drawing))[0].points[0]).toEqual(corner);

  const shownCorner = async () =>
    inUnits(
      await page
        .getByTestId('marks-wall')
        .evaluate(path =>
          DOMPoint.fromPoint(path.getPointAtLength(0))
            .matrixTransform(path.getScreenCTM())
            .toJSON(),
        ),
      await sheetBox(page),
    );
  for (const zoom of [4, 16]) {
    if (isMobile) await pinch(page, hand.at([0, 0]), 50, 200);
    else await page.mouse.wheel(0, -Math.log(4) / 0.002);
    await expect
      .poll(async () => (await sheetBox(page)).width / whole.width)
      .toBeGreaterThan(zoom * 0.8);
    await expect.poll(shownCorner).toEqual(corner);
  }
  await expect(
    page.getByTestId('tile-5').first().locator('img'),
  ).toBeAttached();
  await savedKinds(company, drawing).toEqual(['rect']);
});

test('O1: a drawing opened before is zoomed, calibrated and measured offline, and each mark arrives once', async ({
  company,
  openAs,
  context,
  standIn,
}) => {
  const drawing = await newDrawing(company);
  await company.admin.post('/markups', markupOn(drawing));
  const page = await openAs(company.admin, viewerOf(drawing));
  await expect(page.getByText('Offline ready')).toBeVisible();
  await context.setOffline(true);
  await expect(
    page.getByRole('main').getByText(/^No connection/),
  ).toBeVisible();
  for (let step = 0; step < 3; step++) await button(page, 'Zoom in').click();
  await expect(
    page.getByTestId('tile-2').first().locator('img'),
  ).toHaveJSProperty('naturalWidth', 512);

  await tool(page, 'Calibrate').click();
  const hand = await handOn(page);
  await hand.drag([-100, 0], [100, 0]);
  await enterLength(page, 3640);
  await sheetBox(page);
  await hand.drag([0, -50], [0, 50]);
  await button(page, 'Save').click();
  await expect(onSheet(page, '1820 mm')).toBeVisible();
  await expect(button(page, '2 queued')).toBeVisible();

  await standIn.fault({ match: 'POST /markups', mode: 'drop', times: 1 });
  await context.setOffline(false);
  await savedKinds(company, drawing).toEqual(['distance', 'line']);
  await page.goto(`${standIn.url}/app/uploads`);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await savedKinds(company, drawing).toEqual(['distance', 'line']);
});

test('the sample plan, calibrated on A6–A7, reads 9093 mm and 55.43 m²', async ({
  company,
  openAs,
}) => {
  test.skip(Boolean(withSamples.skip), 'SAMPLES_DIR is not set.');
  const drawing = await newDrawing(company, {
    bytes: await readSample('pdfs/plan-A101-rotate90.pdf'),
  });
  const page = await openAs(company.admin, viewerOf(drawing));
  const hand = await handOn(page);
  const [a6, a7, a, c] = [1319.9, 1499.9, 264.1, 532.6];
  const pointOf = async ([x, y]) => {
    const sheet = await sheetBox(page);
    const scale = sheet.width / drawing.width_units;
    return { x: sheet.x + x * scale, y: sheet.y + y * scale };
  };
  const middle = [(a6 + a7) / 2, (a + c) / 2];
  while ((await sheetBox(page)).width < drawing.width_units) {
    await button(page, 'Zoom in').click();
    await drag(page, await pointOf(middle), hand.at([0, 0]));
  }
  const tapAll = async (...points) => {
    for (const point of points) await tapAt(page, await pointOf(point));
  };
  const expectReading = async figure =>
    expect(
      parseFloat(await page.getByTestId('reading').innerText()) / figure,
    ).toBeCloseTo(1, 2);

  await tool(page, 'Calibrate').click();
  await tapAll([a6, a], [a7, a]);
  await enterLength(page, 6096);
  await tapAll([a6, a], [a6, c]);
  await expectReading(9093);
  await tool(page, 'Area').click();
  await tapAll([a6, a], [a7, a], [a7, c], [a6, c]);
  await expectReading(55.43);
});
