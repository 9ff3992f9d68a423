import { newDraft } from '@/lib/capture/draft';
import { formValues } from '@/lib/capture/form';
import { addPhotos } from '@/lib/capture/steps';
import type { Services } from '@/services/context';
import { importPhotos } from '@/services/photos/import-photo';

import { draftFolder, holdCapture, interruptedCaptures, keepCapture } from './drafts';
import { takePendingPicks } from './gallery';

/**
 * The id of the capture to reopen, if the app was ended while its camera or gallery was open.
 * Photos that were picked meanwhile are added to it.
 */
export async function recoverCapture(app: Services): Promise<string | null> {
  const [[newest], picks] = await Promise.all([interruptedCaptures(app), takePendingPicks()]);
  const kept = newest?.draft.step === 'source' ? newest : undefined;
  if (picks.length === 0) return kept?.draft.id ?? null;

  const draft = kept?.draft ?? newDraft({ id: app.newId(), questionId: app.newId() });
  const release = holdCapture(draft.id);
  try {
    const { sources } = await importPhotos(app, draftFolder(draft.id), picks);
    await keepCapture(app, {
      draft: addPhotos(sources)(draft),
      details: kept?.details ?? formValues(),
      keptAt: app.clock.now(),
    });
    return draft.id;
  } finally {
    release();
  }
}
