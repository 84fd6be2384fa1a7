import { chunk, indexById } from '#rules/collections.js';
import { invalid } from '#rules/errors.js';
import { PART_LABELS } from '#rules/schemas/photos.js';
import { countOf } from '#rules/text.js';
import { formatInstant } from '#rules/time.js';
import { addDocument } from '../../documents/service.js';
import { readPdf } from '../../files/pdf/read.js';
import { confirmStored, storeFile } from '../../files/storing.js';
import { visiblePhotos } from '../../photos/queries.js';
import { createBoundedQueue } from '../../platform/boundedQueue.js';
import { sendFrame } from '../../platform/records.js';
import { loadProject } from '../../projects/access.js';
import { printOf } from './prints.js';

const WORKER = new URL('./ledgerWorker.js', import.meta.url);
const TIME_LIMIT = { timeLimitMs: 180_000 };
const PHOTOS_PER_STEP = 8;

const inTurn = createBoundedQueue({ atOnce: 2, mostWaiting: 20 });

const chosenPhotos = async (call, { project_id, photo_ids }) => {
  const found = indexById(
    await visiblePhotos(call)
      .selectAll('photos')
      .where('photos.project_id', '=', project_id)
      .where('photos.id', 'in', photo_ids)
      .execute(),
  );
  const missing = photo_ids.length - found.size;
  if (missing > 0)
    throw invalid({
      photo_ids: `${countOf(missing, 'chosen photo is', 'chosen photos are')} not in this project’s gallery.`,
    });
  return photo_ids.map(id => found.get(id));
};

// A few at a time, so that other people's pictures never queue behind a whole ledger.
const entriesOf = async (call, photos, { id, per_page }) => {
  const count = photos.length;
  const entryOf = async photo => ({
    print: await printOf(call.platform, photo, { per_page, count }),
    caption: photo.caption,
    part: PART_LABELS[photo.part],
    date: formatInstant(
      photo.taken_at,
      call.company.time_zone,
      'YYYY-MM-DD HH:mm',
    ),
  });
  const entries = [];
  for (const step of chunk(photos, PHOTOS_PER_STEP)) {
    entries.push(...(await Promise.all(step.map(entryOf))));
    if (id)
      await sendFrame(call, {
        user_ids: [call.viewer.id],
        type: 'ledger.progress',
        data: { id, done: entries.length, total: count },
      });
  }
  return entries;
};

/** Draws the PDF and puts it in the store, outside any transaction. Every member will read it, so it names nobody. */
export const buildLedger = async (call, ledger) => {
  const { platform } = call;
  const project = await loadProject(call, ledger.project_id);
  const photos = await chosenPhotos(call, ledger);
  return inTurn(async () => {
    const content = {
      title: ledger.title,
      perPage: ledger.per_page,
      project: project.name,
      company: call.company.name,
      entries: await entriesOf(call, photos, ledger),
    };
    const { bytes, leftOut } = await platform.workers.run(
      WORKER,
      content,
      TIME_LIMIT,
    );
    return {
      file: await storeFile(call, await readPdf(platform, { bytes })),
      leftOut,
    };
  });
};

export const fileLedger = async (call, { id, project_id, title }, file) => {
  await confirmStored(call, file);
  return addDocument(call, {
    id,
    project_id,
    name: title,
    storage_key: file.key,
  });
};
