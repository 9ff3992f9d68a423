import { z } from 'zod';

import { photoFiles } from '@/lib/photos/photo';
import type { AppContext, Services } from '@/services/context';
import { photos } from '@/services/database/schema/questions';
import { removeImages } from '@/services/questions/photo-files';

import { changingGenerations, imageFolder, removeSpareGenerations } from './generations';

const SWEEP_EVERY_MS = 24 * 60 * 60 * 1000;
const LAST_SWEEP = 'lastImageSweep';

const lastSweepSchema = z
  .object({ at: z.number(), unnamed: z.array(z.string()) })
  .catch({ at: 0, unnamed: [] });

/** Removes what an interrupted restore or wipe left, and the files that earlier launches shared. */
export async function sweepLeftovers(services: Services): Promise<void> {
  await Promise.all([
    changingGenerations(() => removeSpareGenerations(services)),
    services.documents.clearLeftovers(),
  ]);
}

/**
 * Removes images that no row names. A file is written before its row, so one goes only when two
 * sweeps a day apart have both found it unnamed. Drafts live in another folder.
 */
export async function sweepImages(app: AppContext): Promise<void> {
  const { clock, files, notebook, preferences } = app;
  const last = lastSweepSchema.parse((await preferences.readAll())[LAST_SWEEP]);
  if (Math.abs(clock.now() - last.at) < SWEEP_EVERY_MS) return;

  const stored = await files.list(imageFolder(notebook.generation));
  const { file, thumbnail, original } = photos;
  const rows = await notebook.read((db) => db.select({ file, thumbnail, original }).from(photos));
  const named = new Set(rows.flatMap(photoFiles));
  const unnamed = stored.filter((name) => !named.has(name));

  const suspects = new Set(last.unnamed);
  await removeImages(
    app,
    unnamed.filter((name) => suspects.has(name)),
  );
  await preferences.write(LAST_SWEEP, {
    at: clock.now(),
    unnamed: unnamed.filter((name) => !suspects.has(name)),
  });
}
