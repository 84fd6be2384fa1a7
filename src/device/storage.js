import { keyValueStore } from './keyValueStore';

const keys = async (prefix = '') =>
  (await keyValueStore.allKeys()).filter(key => key.startsWith(prefix)).sort();

/** Lasting JSON values. Android holds about 2 MB a value: use a key per item, never image bytes. */
export const storage = {
  keys,
  get: async key => {
    const [text] = await keyValueStore.readMany([key]);
    return JSON.parse(text ?? 'null');
  },
  set: (key, value) => keyValueStore.write(key, JSON.stringify(value)),
  remove: key => keyValueStore.removeMany([key]),
  removeAll: async prefix => keyValueStore.removeMany(await keys(prefix)),
  entries: async prefix => {
    const names = await keys(prefix);
    const texts = await keyValueStore.readMany(names);
    // A key may have been removed between the two reads.
    return names.flatMap((name, index) =>
      texts[index] ? [[name, JSON.parse(texts[index])]] : [],
    );
  },
};
