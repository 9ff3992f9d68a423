import { useCallback, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { useWhileFocused } from '@/hooks/useWhileFocused';
import type { QuestionQuery, Slice } from '@/services/questions/find-questions';
import { useCardPageQuery } from '@/store/questions-api';

/** More cards than a screen shows. The page holds one step behind the scroll and two ahead. */
const STEP = 24;

function sliceAround(step: number): Slice {
  const offset = Math.max(0, step - 1) * STEP;
  return { offset, limit: (step + 2) * STEP - offset };
}

/** Reads the cards of a result that are around the grid's scroll position. */
export function useCardWindow(query: QuestionQuery) {
  const list = useRef<FlatList<number>>(null);
  const hasScrolled = useRef(false);
  const [step, setStep] = useState(0);
  const found = useCardPageQuery(
    { ...query, ...sliceAround(step) },
    // Without its loading flags, a keystroke renders nothing more until its cards have come.
    { ...useWhileFocused(), selectFromResult: ({ data, error }) => ({ data, error }) },
  );

  const followScroll = useCallback((position: number) => {
    hasScrolled.current = true;
    setStep(Math.floor(position / STEP));
  }, []);

  const rewind = useCallback(() => {
    if (!hasScrolled.current) return;
    hasScrolled.current = false;
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setStep(0);
  }, []);

  return { found, list, followScroll, rewind };
}
