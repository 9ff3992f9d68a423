import { byteSize } from '@/lib/backup/byte-size';
import { spaceToRestore } from '@/lib/backup/format';
import { AppError } from '@/lib/errors/app-error';
import type { Services } from '@/services/context';
import type { StoredDocument } from '@/services/documents/documents';
import {
  changingGenerations,
  newGeneration,
  removeSpareGenerations,
  switchTo,
} from '@/services/notebook/generations';
import { openGeneration, type Notebook } from '@/services/notebook/notebook';
import { writeSettings } from '@/services/settings/settings';

import { checkRecords } from './check-records';
import { countHoldings, type Holdings } from './holdings';
import { advancing, between, type Advance, type Watcher } from './progress';
import { readManifest } from './read-archive';
import { unpack } from './unpack';

export interface RestoreOffer {
  createdAt: number;
  backup: Holdings;
  /** Null for a notebook that cannot be read. Its files are then kept, not replaced. */
  current: Holdings | null;
}

export interface RestoreSteps extends Watcher {
  /** Absent when it would not open. */
  notebook?: Notebook;
  /** Asked once the whole backup has passed every check. */
  confirm(offer: RestoreOffer): Promise<boolean>;
  /** Closes the notebook, runs the swap, and opens whichever notebook is then current. */
  whileClosed(swap: () => Promise<void>): Promise<void>;
}

/** Builds the backup's notebook beside the current one, up to date and ready to open. */
async function stage(services: Services, document: StoredDocument, advance: Advance) {
  await advance(0);
  const manifest = await readManifest(document);

  await removeSpareGenerations(services);
  const [needed, free] = [spaceToRestore(document.size), await services.files.freeSpace()];
  if (needed > free) {
    throw new AppError('backup.errors.noSpace', { needed: byteSize(needed), free: byteSize(free) });
  }

  const generation = await newGeneration(services.files);
  await unpack(services, { document, manifest, generation, advance: between(advance, 0, 0.8) });

  const createdAt = Date.parse(manifest.createdAt);
  const staged = await openGeneration(services, generation);
  try {
    const backup = await staged.write(async (db) => {
      await checkRecords(db, between(advance, 0.8, 1));
      await writeSettings(db, { lastBackupAt: createdAt });
      return countHoldings(db);
    });
    await advance(1);
    return { generation, createdAt, backup };
  } finally {
    await staged.close();
  }
}

/** Replaces the notebook with a backup that the learner picks. False if they back out. */
export async function restore(services: Services, steps: RestoreSteps): Promise<boolean> {
  const { notebook, confirm, whileClosed } = steps;
  const document = await services.documents.pick();
  if (!document) return false;

  return changingGenerations(async () => {
    try {
      const { generation, ...offer } = await stage(services, document, advancing(steps));
      const current = (await notebook?.read(countHoldings).catch(() => null)) ?? null;
      if (!(await confirm({ ...offer, current }))) return false;

      const retired = notebook && current ? [notebook.generation] : [];
      await whileClosed(() => switchTo(services.files, generation, retired));
      return true;
    } finally {
      // Whichever notebook lost is spare now. What cannot be removed is left to the sweep.
      await Promise.allSettled([removeSpareGenerations(services), document.release()]);
    }
  });
}
