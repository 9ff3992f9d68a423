import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { AppError } from '@/lib/errors/app-error';
import { rebuildReminders } from '@/services/reminders/rebuild-reminders';
import { recheckPermission, useReminderRevisionQuery } from '@/store/reminders-api';

import { useApp } from './useApp';
import { useAppDispatch } from './useAppStore';
import { useForeground } from './useForeground';
import { useToast } from './useToast';

/** By then the next question of a review is on screen, and the learner is reading it. */
const PAUSE_MS = 1000;

/** Rebuilds the reminders after anything that can alter their days, counts, time or language. */
export function useReminderUpkeep(): void {
  const app = useApp();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { language } = useTranslation().i18n;
  const { data: revision } = useReminderRevisionQuery(undefined);

  // The permission or the time zone may have changed while the app was away.
  useForeground(() => dispatch(recheckPermission()));

  useEffect(() => {
    if (!revision) return;
    let isCurrent = true;
    function rebuild() {
      clearTimeout(timer);
      rebuildReminders(app).catch(() => {
        if (isCurrent) showError(new AppError('reminders.errors.notScheduled'));
      });
    }
    // Timers stop in the background, so there it cannot wait.
    const hurry = (state: string) => state === 'background' && rebuild();

    const timer = setTimeout(rebuild, PAUSE_MS);
    const subscription = AppState.addEventListener('change', hurry);
    hurry(AppState.currentState);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      subscription.remove();
    };
  }, [app, language, revision, showError]);
}
