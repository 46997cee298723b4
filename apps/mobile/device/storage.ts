import AsyncStorage from '@react-native-async-storage/async-storage';
import { storageInParts } from '@/data/storage-in-parts';
import type { Storage } from '@/data/storage';

export const storage: Storage = storageInParts(AsyncStorage);
