import { randomUUID } from 'expo-crypto';

import { createGeminiClient } from './ai/gemini-client';
import type { Services } from './context';
import { deviceDatabases } from './database/device-databases';
import { deviceDocuments } from './documents/device-documents';
import { deviceFiles } from './files/device-files';
import { deviceCutter } from './photos/device-cutter';
import { devicePreferences } from './preferences/device-preferences';
import { devicePrinter } from './printing/device-printer';
import { deviceNotifier } from './reminders/device-notifier';
import { deviceSecrets } from './secrets/device-secrets';
import { deviceShares } from './sharing/device-shares';
import { openDeviceSettings } from './system/device-system-settings';
import { DeviceDateTimePicker } from './system/DeviceDateTimePicker';

export const createDeviceServices = (): Services => ({
  clock: Date,
  newId: randomUUID,
  databases: deviceDatabases,
  files: deviceFiles,
  photoCutter: deviceCutter,
  preferences: devicePreferences,
  secrets: deviceSecrets,
  ai: createGeminiClient(),
  notifier: deviceNotifier,
  shares: deviceShares,
  printer: devicePrinter,
  documents: deviceDocuments,
  DateTimePicker: DeviceDateTimePicker,
  openSystemSettings: openDeviceSettings,
});
