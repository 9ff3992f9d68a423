import type { SecretStore } from '@/services/secrets/secret-store';

export function createMemorySecrets(): SecretStore {
  let stored: string | null = null;
  return {
    readApiKey: async () => stored,
    writeApiKey: async (key) => void (stored = key),
    removeApiKey: async () => void (stored = null),
  };
}
