/** Small interface preferences, as JSON by name. They are no part of the notebook. */
export interface PreferenceStore {
  readAll(): Promise<Record<string, unknown>>;
  write(name: string, value: unknown): Promise<void>;
  clear(): Promise<void>;
}
