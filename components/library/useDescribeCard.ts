import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDueText } from '@/hooks/useDueText';
import { useScopeColor } from '@/hooks/useScopeColor';
import type { Card } from '@/services/questions/cards';

export type DescribeCard = (card: Card) => { color: string; due: string; hint: string };

/** A card's colour and words. A list asks once, so that its cards subscribe to nothing. */
export function useDescribeCard(): DescribeCard {
  const chronic = useTranslation().t('common.chronic');
  const scopeColor = useScopeColor();
  const dueText = useDueText();
  return useCallback(
    (card) => {
      const due = dueText(card);
      return {
        color: scopeColor(card.scope),
        due,
        hint: card.chronic ? `${due}, ${chronic}` : due,
      };
    },
    [chronic, dueText, scopeColor],
  );
}
