import * as Linking from 'expo-linking';

/** Opens this app's page in the system's settings, where its permissions are. */
export const openDeviceSettings = (): Promise<void> => Linking.openSettings();
