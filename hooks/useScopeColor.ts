import { useCallback } from 'react';

import { colors, scopeColors } from '@/constants/theme';

import { useScopes } from './useLabels';

/** Scopes take the palette in order of first use, so the first eight never share a colour. */
export function useScopeColor(): (scope: string) => string {
  const scopes = useScopes();
  return useCallback(
    (scope) => {
      const place = scopes.findIndex(({ name }) => name === scope);
      return scopeColors[place % scopeColors.length] ?? colors.border;
    },
    [scopes],
  );
}
