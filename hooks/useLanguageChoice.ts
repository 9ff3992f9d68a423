import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { showLanguage } from '@/i18n/setup';
import { languagePreference } from '@/store/settings-api';

import { usePreference } from './usePreference';

/** Keeps the app's language in step with the learner's choice and with the device. */
export function useLanguageChoice(): void {
  const [choice] = usePreference(languagePreference);
  const locales = useLocales();
  useEffect(() => showLanguage(choice), [choice, locales]);
}
