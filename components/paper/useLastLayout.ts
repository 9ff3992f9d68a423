import { useLocales } from 'expo-localization';

import { usePreference } from '@/hooks/usePreference';
import { defaultLayout, type PaperLayout } from '@/lib/paper/layout';
import { definePreference } from '@/store/preferences-slice';

const layoutPreference = definePreference<PaperLayout | null>('paperLayout', null);

/** The layout that the learner chose last, or at first the usual one in their region. */
export function useLastLayout() {
  const [locale] = useLocales();
  const [layout, setLayout] = usePreference(layoutPreference);
  return [layout ?? defaultLayout(locale.regionCode), setLayout] as const;
}
