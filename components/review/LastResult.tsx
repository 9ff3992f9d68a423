import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { ResultMark } from '@/components/ui/ResultMark';
import { colors, radius, space } from '@/constants/theme';
import { isMiss, type Marked } from '@/lib/review/queue';

import { CauseChips } from './CauseChips';
import type { ReviewProps } from './review-props';

interface Props extends Pick<ReviewProps, 'actions'> {
  marked: Marked;
  offersCauses: boolean;
}

/** The result before this question: it can be undone or given a cause, or simply ignored. */
export function LastResult({ marked, actions, offersCauses }: Props) {
  const { t } = useTranslation();
  const { sessionId, title, result, cause } = marked;
  const asksWhy = offersCauses && isMiss(marked);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <ResultMark result={result} />
        <View style={styles.texts}>
          <AppText variant="caption" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {t(asksWhy ? 'review.whyMissed' : 'review.previous')}
          </AppText>
        </View>
        <Button pill variant="plain" label={t('review.undoResult')} onPress={actions.undo} />
      </View>
      {asksWhy && (
        <View style={styles.causes}>
          <ChipRow scroll bleed={space.md}>
            <CauseChips value={cause} onChange={(next) => actions.noteCause(sessionId, next)} />
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: space.md, borderRadius: radius.card, backgroundColor: colors.bar },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1, paddingVertical: 6 },
  causes: { paddingRight: space.md, paddingBottom: space.xs },
});
