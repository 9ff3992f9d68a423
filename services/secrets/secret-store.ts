/** Holds the learner's Google API key, apart from the notebook and its backups. */
export interface SecretStore {
  readApiKey(): Promise<string | null>;
  writeApiKey(key: string): Promise<void>;
  removeApiKey(): Promise<void>;
}
