import type { Language } from '@/i18n/setup';
import { getSettings, updateSettings } from '@/services/settings/settings';

import { api, run } from './api';
import { definePreference } from './preferences-slice';

export const languagePreference = definePreference<Language | 'device'>('language', 'device');

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    settings: build.query({ queryFn: run(getSettings), providesTags: ['Settings'] }),
    updateSettings: build.mutation({ queryFn: run(updateSettings), invalidatesTags: ['Settings'] }),
  }),
});

export const { useSettingsQuery, useUpdateSettingsMutation } = settingsApi;
