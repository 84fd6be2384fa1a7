import { rm } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { phone } from '../phone';

export const openCropper = async ({ path }) => {
  const { autoOrient } = await sharp(fileURLToPath(path)).metadata();
  const cropRect = phone.drawCrop(autoOrient);
  if (!cropRect) {
    throw Object.assign(new Error('User cancelled image selection'), {
      code: 'E_PICKER_CANCELLED',
    });
  }
  return {
    cropRect,
    path: pathToFileURL(phone.writeToCache('cropped copy')).href,
  };
};

export const cleanSingle = path => rm(path);
