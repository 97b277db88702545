import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../types/persistence';

export const keyValueStore: KeyValueStore = createAsyncStorage('settings');
