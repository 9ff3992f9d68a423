import type { Label } from '@/services/questions/labels';
import { useScopesQuery, useTagsQuery } from '@/store/questions-api';

import { useHeld } from './useHeld';
import { useWhileFocused } from './useWhileFocused';

const NONE: Label[] = [];

export const useScopes = (): Label[] =>
  useHeld(useScopesQuery(undefined, useWhileFocused()).data) ?? NONE;

export const useTags = (): Label[] =>
  useHeld(useTagsQuery(undefined, useWhileFocused()).data) ?? NONE;
