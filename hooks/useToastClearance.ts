import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useToast } from './useToast';

/** Keeps toasts above controls of this height at the bottom of the screen. */
export function useToastClearance(height = 0): void {
  const { keepAbove } = useToast();
  useFocusEffect(useCallback(() => keepAbove(height), [keepAbove, height]));
}
