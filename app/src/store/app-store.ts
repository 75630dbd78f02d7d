import AsyncStorage from '@react-native-async-storage/async-storage';
import { onStorageChange } from '../platform/device';
import { persistStore } from './persistence';
import { createStore } from './store';

export const store = createStore();
export const persistence = persistStore(store, AsyncStorage);

onStorageChange(() => void persistence.reload());
