import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuestionRow } from '@/components/report/QuestionRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Panel } from '@/components/ui/Panel';
import { RESULT_ICONS } from '@/components/ui/ResultMark';
import { ShortList } from '@/components/ui/ShortList';
import { colors, space } from '@/constants/theme';
import { useScopeColor } from '@/hooks/useScopeColor';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import type { Marked } from '@/lib/review/queue';
import type { Card } from '@/services/questions/cards';
import { useCardsQuery } from '@/store/questions-api';

import { CauseChips } from './CauseChips';
import type { ReviewProps } from './review-props';

type OnCause = ReviewProps['actions']['noteCause'];

export function MissedList({ missed, onCause }: { missed: readonly Marked[]; onCause: OnCause }) {
  const { t } = useTranslation();
  const ids = missed.map(({ questionId }) => questionId);
  const query = useCardsQuery(ids, useWhileFocused());

  if (missed.length === 0) {
    return (
      <Panel style={styles.fill}>
        <EmptyState
          icon="check"
          title={t('review.summary.noneMissed')}
          message={t('review.summary.noneMissedDetail')}
        />
      </Panel>
    );
  }
  return (
    <Panel title={t('review.summary.missed')} style={styles.fill}>
      <AppText variant="caption" color="textMuted">
        {t('review.summary.missedDetail')}
      </AppText>
      <Loaded query={query}>
        {(cards) => (
          <ShortList items={missed} atFirst={8}>
            {(marked) => {
              const card = cards.find(({ id }) => id === marked.questionId);
              return (
                card && <MissedRow key={card.id} card={card} marked={marked} onCause={onCause} />
              );
            }}
          </ShortList>
        )}
      </Loaded>
    </Panel>
  );
}

function MissedRow({ card, marked, onCause }: { card: Card; marked: Marked; onCause: OnCause }) {
  const { t } = useTranslation();
  const scopeColor = useScopeColor();
  const { result, cause, sessionId } = marked;
  const label = t(`common.results.${result}`);
  return (
    <View style={styles.item}>
      <QuestionRow
        card={card}
        color={scopeColor(card.scope)}
        pictureWidth={88}
        spoken={label}
        onPress={() => router.navigate(`/question/${card.id}`)}
      >
        <Badge label={label} icon={RESULT_ICONS[result]} color={result} />
      </QuestionRow>
      <ChipRow scroll>
        <CauseChips value={cause} onChange={(next) => onCause(sessionId, next)} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  item: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
});
