import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('renosite-vault', 'secrets');

export const vault = {
  read: async () => (await get('token', store)) ?? null,
  write: token => set('token', token, store),
  clear: () => del('token', store),
};
