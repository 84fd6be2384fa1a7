import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { phone } from '../phone';

// Like the real one it turns the picture upright, drops its metadata, and enlarges unless told not to.
const createResizedImage = async (
  uri,
  maxWidth,
  maxHeight,
  format,
  quality,
  ...rest
) => {
  await phone.beforeResize();
  const { onlyScaleDown } = rest[3] ?? {};
  const { data, info } = await sharp(fileURLToPath(uri))
    .autoOrient()
    .resize(maxWidth, maxHeight, {
      fit: 'inside',
      withoutEnlargement: onlyScaleDown,
    })
    .toFormat(format.toLowerCase(), format === 'JPEG' ? { quality } : {})
    .toBuffer({ resolveWithObject: true });
  const path = phone.writeToCache(data);
  const { width, height, size } = info;
  return {
    path,
    uri: pathToFileURL(path).href,
    name: basename(path),
    width,
    height,
    size,
  };
};

export default { createResizedImage };
