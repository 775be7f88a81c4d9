import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { failAs } from './failAs.js';

const database = createAsyncStorage('voltmark');

const guarded = method => argument =>
  failAs('storage_failed', () => database[method](argument));

export const storage = {
  getMany: guarded('getMany'),
  setMany: guarded('setMany'),
  removeMany: guarded('removeMany'),
  getAllKeys: guarded('getAllKeys'),
};
