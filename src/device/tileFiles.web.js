import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { fetchMedia } from './fetchMedia';
import { downloadFailure, mediaSource } from './mediaAccess';

const store = createStore('renosite-tiles', 'tiles');
const objectUrls = new Map();

export const tileFile = async (projectId, url) => {
  const key = `${projectId}${url}`;
  if (!objectUrls.has(key)) {
    let blob = await get(key, store);
    if (!blob) {
      blob = await fetchMedia(url);
      // The user may have signed out while it was on its way.
      if (!mediaSource(url)) throw downloadFailure();
      await set(key, blob, store);
    }
    objectUrls.set(key, URL.createObjectURL(blob));
  }
  return objectUrls.get(key);
};

export const dropTileFiles = async (projectId = '') => {
  const doomed = (await keys(store)).filter(key => key.startsWith(projectId));
  await delMany(doomed, store);
  for (const key of doomed) {
    URL.revokeObjectURL(objectUrls.get(key));
    objectUrls.delete(key);
  }
};
