import { phone } from '../phone';

const read = key => phone.storage.get(key) ?? null;

export const createAsyncStorage = () => ({
  getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
  setItem: async (key, text) => {
    if (typeof text !== 'string') {
      throw new TypeError(`The value of ${key} is not a string`);
    }
    phone.storage.set(key, text);
  },
  removeMany: async keys => keys.forEach(key => phone.storage.delete(key)),
  getAllKeys: async () => [...phone.storage.keys()],
});
