import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const native = createAsyncStorage('renosite');

export const keyValueStore = {
  readMany: async keys => {
    const found = await native.getMany(keys);
    return keys.map(key => found[key]);
  },
  write: (key, text) => native.setItem(key, text),
  removeMany: keys => native.removeMany(keys),
  allKeys: () => native.getAllKeys(),
};
