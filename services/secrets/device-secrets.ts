import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from './secret-store';

const NAME = 'google-api-key';

/** The key never moves to another device, and a transcription survives the screen locking. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecrets: SecretStore = {
  readApiKey: () => SecureStore.getItemAsync(NAME, OPTIONS),
  writeApiKey: (key) => SecureStore.setItemAsync(NAME, key, OPTIONS),
  removeApiKey: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
