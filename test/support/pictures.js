import sharp from 'sharp';

const COLOURS = {
  red: [255, 0, 0],
  green: [0, 160, 0],
  blue: [0, 0, 255],
  yellow: [255, 220, 0],
};

/** A picture whose quarters are red, green (top right), blue (bottom left) and yellow. */
export const quarters = (width = 400, height = 300) =>
  sharp(Buffer.from(Object.values(COLOURS).flat()), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { kernel: 'nearest', fit: 'fill' });

export const jpeg = (width, height) =>
  quarters(width, height).jpeg().toBuffer();

const UNDO_ORIENTATION = {
  1: picture => picture,
  2: picture => picture.flop(),
  3: picture => picture.rotate(180),
  4: picture => picture.flip(),
  5: picture => picture.flip().rotate(90),
  6: picture => picture.rotate(270),
  7: picture => picture.flop().rotate(90),
  8: picture => picture.rotate(90),
};

/** The quarters as a camera would save them with that EXIF orientation. */
export const orientedJpeg = async (orientation, width, height) =>
  UNDO_ORIENTATION[orientation](
    sharp(await quarters(width, height).png().toBuffer()),
  )
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

export const sizeOf = async bytes => {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
};

/** The name of the colour nearest each quarter's middle, in reading order. */
export const cornerColours = async bytes => {
  const pixels = await sharp(bytes)
    .removeAlpha()
    .resize(8, 8, { fit: 'fill' })
    .raw()
    .toBuffer();
  const distance = (at, colour) =>
    Math.hypot(
      ...colour.map((value, channel) => value - pixels[at * 3 + channel]),
    );
  return [9, 14, 49, 54].map(
    at =>
      Object.keys(COLOURS).sort(
        (a, b) => distance(at, COLOURS[a]) - distance(at, COLOURS[b]),
      )[0],
  );
};

/** Mean difference of two pictures of one size, out of 255. */
export const meanDifference = async (first, second) => {
  const [a, b] = await Promise.all(
    [first, second].map(bytes => sharp(bytes).removeAlpha().raw().toBuffer()),
  );
  return (
    a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) /
    a.length
  );
};

export const addPhoto = async (
  client,
  project_id,
  { bytes, ...fields } = {},
) => {
  const { storage_key } = await client.upload(
    '/media',
    bytes ?? (await jpeg()),
  );
  return client.post('/photos', { project_id, storage_key, ...fields });
};
