import { installNativeModule } from './install';

export const keychain = new Map<string, { value: string; options: object }>();

installNativeModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key: string) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value: string, key: string, options: object) =>
    void keychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
});
