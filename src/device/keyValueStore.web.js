import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

const store = createStore('renosite', 'values');

export const keyValueStore = {
  readMany: names => getMany(names, store),
  write: (key, text) => set(key, text, store),
  removeMany: names => delMany(names, store),
  allKeys: () => keys(store),
};
