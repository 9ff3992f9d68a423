import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { newDraft, type Draft } from '@/lib/capture/draft';
import type { Move } from '@/lib/capture/steps';
import { discardCapture, draftFolder, holdCapture } from '@/services/capture/drafts';

export interface Capture {
  draft: Draft;
  /** Where its photos are kept until it ends. */
  folder: string;
  move(move: Move): void;
}

/** The state is the component's own, because a share can open a second capture over the first. */
export function useCapture(resumed?: Draft): Capture {
  const services = useServices();
  const [draft, move] = useState(
    () => resumed ?? newDraft({ id: services.newId(), questionId: services.newId() }),
  );
  const { id } = draft;

  useEffect(() => {
    const release = holdCapture(id);
    return () => {
      release();
      // Android takes the screens down behind the gallery to free memory. The learner has not left.
      if (AppState.currentState === 'background') return;
      // What cannot be removed now is removed at the next launch.
      discardCapture(services, id).catch(() => {});
    };
  }, [services, id]);

  return { draft, folder: draftFolder(id), move };
}
