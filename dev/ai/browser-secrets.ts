import type { SecretStore } from '@/services/secrets/secret-store';

const NAME = 'secret:google-api-key';

/** A browser has no keychain, so the preview keeps the key in local storage, unencrypted. */
export const browserSecrets: SecretStore = {
  readApiKey: async () => localStorage.getItem(NAME),
  writeApiKey: async (key) => localStorage.setItem(NAME, key),
  removeApiKey: async () => localStorage.removeItem(NAME),
};
