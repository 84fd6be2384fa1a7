// Loaded on first use: most screen tests never touch a picture.
export const sharp = (...input) => require('sharp')(...input);

/** A JPEG that is red on the left and blue on the right. `exif` is as sharp's `withExif` takes it. */
export const makePicture = ({ width = 640, height = 480, exif = {} } = {}) =>
  sharp(Buffer.from([255, 0, 0, 0, 0, 255]), {
    raw: { width: 2, height: 1, channels: 3 },
  })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .withExif(exif)
    .jpeg()
    .toBuffer();
