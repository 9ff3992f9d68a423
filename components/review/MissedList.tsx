import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardPicture } from '@/components/library/CardPicture';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Panel } from '@/components/ui/Panel';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import type { Marked } from '@/lib/review/queue';
import type { Card } from '@/services/questions/cards';
import { useCardsQuery } from '@/store/questions-api';

import { CauseChips } from './CauseChips';
import type { ReviewProps } from './review-props';

const ROWS_AT_ONCE = 10;

interface Props {
  missed: readonly Marked[];
  onCause: ReviewProps['actions']['noteCause'];
}

export function MissedList({ missed, onCause }: Props) {
  const { t } = useTranslation();
  const [count, setCount] = useState(ROWS_AT_ONCE);
  const shown = missed.slice(0, count);
  const ids = shown.map(({ questionId }) => questionId);
  const query = useCardsQuery(ids, useWhileFocused());

  if (missed.length === 0) {
    return (
      <Panel>
        <EmptyState
          icon="check"
          title={t('review.summary.noneMissed')}
          message={t('review.summary.noneMissedDetail')}
        />
      </Panel>
    );
  }
  return (
    <Panel title={t('review.summary.missed')}>
      <AppText variant="caption" color="textMuted">
        {t('review.summary.missedDetail')}
      </AppText>
      <Loaded query={query}>
        {(cards) =>
          shown.map((marked) => {
            const card = cards.find(({ id }) => id === marked.questionId);
            return (
              card && <MissedRow key={card.id} card={card} marked={marked} onCause={onCause} />
            );
          })
        }
      </Loaded>
      {missed.length > count && (
        <Button pill label={t('review.showMore')} onPress={() => setCount(count + ROWS_AT_ONCE)} />
      )}
    </Panel>
  );
}

function MissedRow({
  card,
  marked,
  onCause,
}: Pick<Props, 'onCause'> & { card: Card; marked: Marked }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { result, cause, sessionId } = marked;
  return (
    <View style={styles.item}>
      <TouchableRow
        label={card.title}
        onPress={() => router.push(`/question/${card.id}`)}
        style={styles.row}
      >
        <CardPicture card={card} style={styles.picture} />
        <View style={styles.texts}>
          <AppText variant="action" numberOfLines={2}>
            {card.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            <AppText variant="caption" color={result}>
              {t(`common.results.${result}`)}
            </AppText>
            {` · ${t('review.returns', { when: dates.relative(card.dueAt) })}`}
          </AppText>
        </View>
        <Icon name="chevronRight" size={18} color="textMuted" />
      </TouchableRow>
      <ChipRow scroll>
        <CauseChips value={cause} onChange={(next) => onCause(sessionId, next)} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 88, height: 60, borderRadius: radius.control },
  texts: { flex: 1, gap: 2 },
});
