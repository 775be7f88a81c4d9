import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const TOKEN_KEY = 'voltmark.keychain';
const disk = createStore('voltmark', 'storage');

export const storage = {
  async getMany(names) {
    const values = await getMany(names, disk);
    return Object.fromEntries(
      names.map((name, index) => [name, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries), disk),
  removeMany: names => delMany(names, disk),
  getAllKeys: () => keys(disk),
};

export const keychain = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async token => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
