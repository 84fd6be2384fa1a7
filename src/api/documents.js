import { MINUTE_MS } from '#rules/time.js';
import { api, resource } from './client';
import { uploadMedia } from './photos';

export const documentsApi = {
  ...resource('/documents'),
  // A full set of plans on a weak signal takes far longer than a photo, and the user can cancel it.
  upload: (file, config) =>
    uploadMedia(file, {
      params: { as: 'document' },
      timeout: 60 * MINUTE_MS,
      ...config,
    }),
  createLedger: ledger =>
    api.post('/ledgers', ledger, { timeout: 5 * MINUTE_MS }),
};
