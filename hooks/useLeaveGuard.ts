import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Resolves to whether the learner agrees to lose what they have not saved. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.unsaved.keep'),
        destructive: true,
      }),
    [confirm, t],
  );
}

/** Asks before the screen is left, by any means, if `hasUnsavedWork` says so at that moment. */
export function useLeaveGuard(hasUnsavedWork: () => boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(true, async ({ data }) => {
    if (!hasUnsavedWork() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
