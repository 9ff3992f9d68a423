import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PreferenceStore } from './preference-store';

const PREFIX = 'preference:';

const ownKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

export const devicePreferences: PreferenceStore = {
  async readAll() {
    const entries = await AsyncStorage.multiGet(await ownKeys());
    return Object.fromEntries(
      entries.map(([key, json]) => [key.slice(PREFIX.length), JSON.parse(json ?? 'null')]),
    );
  },
  write: (name, value) => AsyncStorage.setItem(PREFIX + name, JSON.stringify(value)),
  async clear() {
    await Promise.all((await ownKeys()).map((key) => AsyncStorage.removeItem(key)));
  },
};
