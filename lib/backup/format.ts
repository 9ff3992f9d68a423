import { z } from 'zod';

import { dayOf } from '@/lib/calendar/day';
import { AppError } from '@/lib/errors/app-error';

export const MEGABYTE = 1_000_000;

export const BACKUP_FORMAT = { format: 'regrove-backup', version: 1 } as const;
export const EXPORT_FORMAT = { format: 'regrove-export', version: 1 } as const;

export const BACKUP_LIMITS = {
  archiveBytes: 256_000 * MEGABYTE,
  entryBytes: 32 * MEGABYTE,
  entries: 2_000_000,
} as const;

export const MANIFEST_PATH = 'regrove.json';

const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT.format),
  version: z.int().positive(),
  /** How many migrations the database had had. */
  schema: z.int().positive(),
  createdAt: z.iso.datetime(),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** `knownSchema` is the number of migrations that this version of the app has. */
export function checkManifest(value: unknown, knownSchema: number): Manifest {
  // Later versions may change every other field.
  const heading = manifestSchema.pick({ format: true, version: true }).safeParse(value);
  if (!heading.success) throw new AppError('backup.errors.foreign');
  if (heading.data.version > BACKUP_FORMAT.version) throw new AppError('backup.errors.newer');

  const manifest = manifestSchema.safeParse(value);
  if (!manifest.success) throw new AppError('backup.errors.altered');
  if (manifest.data.schema > knownSchema) throw new AppError('backup.errors.newer');
  return manifest.data;
}

export const recordsPath = (table: string, part: number) => `records/${table}/${part}.json`;
export const imagePath = (name: string) => `images/${name}`;

/** The table whose rows an entry holds, if it holds any. */
export const tableAt = (path: string) => /^records\/(\w+)\/\d+\.json$/.exec(path)?.[1];
/** The name of the image that an entry holds, if it holds one. */
export const imageAt = (path: string) => /^images\/(\w[\w.-]*)$/.exec(path)?.[1];

export const leavesFolder = (path: string): boolean =>
  /^([\\/]|[a-z]:)/i.test(path) || path.split(/[\\/]/).includes('..');

/** Sorts by time, and is safe on every file system. */
export function datedName(stem: string, instant: number, extension: string): string {
  const time = new Date(instant).toTimeString().slice(0, 8).replace(/:/g, '');
  return `${stem}-${dayOf(instant)}-${time}.${extension}`;
}

const BYTES_PER_DATABASE = 20 * MEGABYTE;
/** Indexes, and the unused end of each image's last disk block. */
const STORAGE_OVERHEAD = 1.2;

/** The old notebook stays until the new one is whole, so its space does not count. */
export const spaceToRestore = (archiveBytes: number): number =>
  Math.ceil(archiveBytes * STORAGE_OVERHEAD) + BYTES_PER_DATABASE;
