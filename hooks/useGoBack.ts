import { router, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to `home` when the screen was opened by a link and nothing is behind it. */
export const useGoBack = (home: Href = '/') =>
  useCallback(() => (router.canGoBack() ? router.back() : router.replace(home)), [home]);
