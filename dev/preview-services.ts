import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '@/services/context';
import { deviceDatabases } from '@/services/database/device-databases';
import { devicePreferences } from '@/services/preferences/device-preferences';

import { browserSecrets } from './ai/browser-secrets';
import { previewAi } from './ai/preview-ai';
import { previewClock } from './clock';
import { previewDocuments } from './documents/preview-documents';
import { browserFiles } from './files/browser-files';
import { browserCutter } from './photos/browser-cutter';
import { previewPrinter } from './printing/preview-printer';
import { previewNotifier } from './reminders/preview-notifier';
import { previewShares } from './sharing/preview-shares';
import { PreviewDateTimePicker } from './system/PreviewDateTimePicker';
import { openPreviewSettings } from './system/system-events';

/** The browser keeps databases where no URI reaches, so this is a copy. */
async function databaseUri(name: string): Promise<string> {
  const database = await openDatabaseAsync(name);
  const bytes = await database.serializeAsync().finally(() => database.closeAsync());
  return URL.createObjectURL(new Blob([bytes.slice()]));
}

export const previewServices = {
  clock: previewClock,
  newId: randomUUID,
  databases: { ...deviceDatabases, uri: databaseUri },
  files: browserFiles,
  photoCutter: browserCutter,
  preferences: devicePreferences,
  secrets: browserSecrets,
  ai: previewAi,
  notifier: previewNotifier,
  shares: previewShares,
  printer: previewPrinter,
  documents: previewDocuments,
  DateTimePicker: PreviewDateTimePicker,
  openSystemSettings: openPreviewSettings,
} satisfies Services;
