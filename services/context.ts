import { dayOf, type Day } from '@/lib/calendar/day';

import type { AiClient } from './ai/ai-client';
import type { DatabaseHost } from './database/connection';
import type { Documents } from './documents/documents';
import type { FileStore } from './files/file-store';
import type { Notebook } from './notebook/notebook';
import type { PhotoCutter } from './photos/photo-cutter';
import type { PreferenceStore } from './preferences/preference-store';
import type { Printer } from './printing/printer';
import type { Notifier } from './reminders/notifier';
import type { SecretStore } from './secrets/secret-store';
import type { ShareInbox } from './sharing/share-inbox';
import type { DateTimePicker } from './system/date-time-picker';

/** All that the app needs from the world outside it. An entry point hands these in. */
export interface Services {
  /** Milliseconds since the epoch, like every stored instant. */
  clock: { now(): number };
  newId(): string;
  databases: DatabaseHost;
  files: FileStore;
  photoCutter: PhotoCutter;
  preferences: PreferenceStore;
  secrets: SecretStore;
  ai: AiClient;
  notifier: Notifier;
  shares: ShareInbox;
  printer: Printer;
  documents: Documents;
  DateTimePicker: DateTimePicker;
  openSystemSettings(): Promise<void>;
}

/** The first argument of every service function. */
export interface AppContext extends Services {
  notebook: Notebook;
}

export const today = ({ clock }: Pick<Services, 'clock'>): Day => dayOf(clock.now());
