import { missingPermission } from '@/services/reminders/missing-permission';

import { api, run } from './api';
import { definePreference, selectPreference, setPreference } from './preferences-slice';
import type { AppThunk } from './store';

/** After one refusal Android would prompt again, and reports just what it did before any prompt. */
export const hasRefusedPreference = definePreference('notifications-refused', false);

const remindersApi = api
  .enhanceEndpoints({ addTagTypes: ['NotificationPermission'] })
  .injectEndpoints({
    endpoints(build) {
      const providesTags = ['Questions', 'Settings', 'NotificationPermission'] as const;
      return {
        missingPermission: build.query({ queryFn: run(missingPermission), providesTags }),
        /** A new value whenever the reminders may be out of date. It reads nothing. */
        reminderRevision: build.query({ queryFn: run(async (app) => app.newId()), providesTags }),
      };
    },
  });

export const { useMissingPermissionQuery, useReminderRevisionQuery } = remindersApi;

export const recheckPermission = () => remindersApi.util.invalidateTags(['NotificationPermission']);

/** Shows the system's prompt if there is something to be reminded of, but never after a refusal. */
export const promptForPermission =
  (): AppThunk<Promise<void>> => async (dispatch, getState, app) => {
    if (selectPreference(getState(), hasRefusedPreference)) return;
    if ((await missingPermission(app)) !== 'askable') return;
    await app.notifier.requestPermission();
    const hasRefused = (await app.notifier.permission()) === 'askable';
    dispatch(recheckPermission());
    await dispatch(setPreference(hasRefusedPreference, hasRefused));
  };
