import { useCallback } from 'react';

import { colors, scopeColors } from '@/constants/theme';
import { useScopesQuery } from '@/store/questions-api';

import { useHeld } from './useHeld';
import { useWhileFocused } from './useWhileFocused';

/** Scopes take the palette in order of first use, so the first eight never share a colour. */
export function useScopeColor(): (scope: string) => string {
  const scopes = useHeld(useScopesQuery(undefined, useWhileFocused()).data);
  return useCallback(
    (scope) => {
      const place = scopes?.findIndex(({ name }) => name === scope) ?? -1;
      return scopeColors[place % scopeColors.length] ?? colors.border;
    },
    [scopes],
  );
}
