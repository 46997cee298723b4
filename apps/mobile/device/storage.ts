import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueue } from '@/data/queue';
import type { Storage } from '@/data/storage';

const inTurn = createQueue();

export const storage: Storage = {
  get: (key) => AsyncStorage.getItem(key),
  update: (key, change) =>
    inTurn(async () => AsyncStorage.setItem(key, change(await AsyncStorage.getItem(key)))),
  remove: (keys) => inTurn(() => AsyncStorage.multiRemove(keys)),
  keys: () => AsyncStorage.getAllKeys(),
  // A phone runs one copy of the app.
  watch: () => () => undefined,
};
