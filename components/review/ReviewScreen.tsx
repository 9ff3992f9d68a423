import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { Loaded } from '@/components/ui/Loaded';
import type { Cause, Result } from '@/lib/schedule/session';
import type { Sitting } from '@/services/review/sitting';

import { Solving } from './Solving';
import { Summary } from './Summary';
import { useSitting } from './useSitting';
import { useTapGuard } from './useTapGuard';

const HAPTICS: Record<Result, NotificationFeedbackType> = {
  correct: NotificationFeedbackType.Success,
  unsure: NotificationFeedbackType.Warning,
  wrong: NotificationFeedbackType.Error,
};

export function ReviewScreen() {
  return <Loaded query={useSitting()}>{(sitting) => <Review sitting={sitting} />}</Loaded>;
}

function Review({ sitting }: { sitting: Sitting }) {
  const state = useSyncExternalStore(sitting.changed.listen, () => sitting.state);
  const { queue, current, upNext, isBusy } = state;
  const guard = useTapGuard(current?.ink);
  const isFocused = useIsFocused();

  const actions = {
    mark(result: Result, cause: Cause | null) {
      guard.raise();
      void sitting.mark(result, cause);
      // Many tablets cannot vibrate.
      notificationAsync(HAPTICS[result]).catch(() => undefined);
    },
    undo() {
      guard.raise();
      void sitting.undo();
    },
    skip: () => void sitting.skip(),
    noteCause: (sessionId: string, cause: Cause | null) => void sitting.noteCause(sessionId, cause),
  };
  const shared = { queue, actions, isResting: guard.isGuarded || isBusy };

  if (!current) return <Summary {...shared} />;
  // Under another screen, the sheet gives up its canvases, its clock and its hold on the display.
  return isFocused && <Solving attempt={current} upNext={upNext?.question} {...shared} />;
}
