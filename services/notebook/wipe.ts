import type { Services } from '@/services/context';

import {
  changingGenerations,
  newGeneration,
  removeSpareGenerations,
  switchTo,
} from './generations';

/** Removes all that the app has stored. The notebook must be closed. */
export const wipe = (services: Services): Promise<void> =>
  changingGenerations(async () => {
    const { documents, files, notifier, preferences, secrets } = services;

    // First, because on a full disk this makes room for the markers.
    const caches = documents.clearCaches();
    await Promise.allSettled([caches]);

    // Damaged notebooks that were set aside go too.
    const fresh = await newGeneration(files);
    const earlier = Array.from({ length: fresh - 1 }, (_, index) => index + 1);
    await switchTo(files, fresh, earlier);

    // One that fails is reported, and does not keep the others from running.
    const removals = [
      caches,
      removeSpareGenerations(services),
      files.remove('drafts'),
      secrets.removeApiKey(),
      preferences.clear(),
      notifier.cancelAll(),
    ];
    await Promise.allSettled(removals);
    await Promise.all(removals);
  });
