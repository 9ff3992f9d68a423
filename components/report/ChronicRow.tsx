import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ResultMark } from '@/components/ui/ResultMark';
import { colors, radius, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { correctsStillNeeded } from '@/lib/schedule/chronic';
import type { Card } from '@/services/questions/cards';

import { QuestionRow } from './QuestionRow';

export function ChronicRow({ card, color }: { card: Card; color: string }) {
  const { t } = useTranslation();
  const { isPhone } = useWindowSize();
  const needs = t('report.chronic.needs', { count: correctsStillNeeded(card.recentResults) });
  const results = card.recentResults.map((result) => t(`common.results.${result}`)).join(', ');
  return (
    <QuestionRow
      card={card}
      color={color}
      pictureWidth={isPhone ? 112 : 156}
      spoken={`${t('report.chronic.lastResults', { results })}. ${needs}`}
      onPress={() => router.navigate(`/question/${card.id}`)}
      style={styles.row}
    >
      <View style={styles.progress}>
        <View style={styles.marks}>
          {card.recentResults.map((result, index) => (
            <ResultMark key={index} result={result} />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary">
          {needs}
        </AppText>
      </View>
    </QuestionRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    margin: 6,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  progress: { minWidth: 156, flexShrink: 1, gap: space.xs },
  marks: { flexDirection: 'row', gap: space.xs },
});
