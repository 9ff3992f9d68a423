import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CauseChips } from '@/components/review/CauseChips';
import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { RESULT_ICONS } from '@/components/ui/ResultMark';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';
import { GRADES, type Mark } from '@/lib/paper/score';
import type { Question } from '@/services/questions/read-question';

import { ItemSummary } from './ItemSummary';

interface Props {
  question: Question;
  number: number;
  mark?: Mark;
  onMark(id: string, mark: Mark): void;
  onOpen(number: number): void;
}

export const GradeRow = memo(function GradeRow({ question, number, mark, onMark, onOpen }: Props) {
  const { t } = useTranslation();
  const name = t('paper.question', { number });
  return (
    <View testID="grade-row" style={styles.card}>
      <View style={styles.line}>
        <ItemSummary question={question} number={number} onOpen={onOpen} style={styles.summary} />
        <View role="radiogroup" aria-label={name} style={styles.grades}>
          {GRADES.map((result) => {
            const isChosen = mark?.result === result;
            const word = t(`common.results.${result}`);
            return (
              <TouchableRow
                key={result}
                role="radio"
                aria-checked={isChosen}
                label={`${name}: ${word}`}
                onPress={() => onMark(question.id, { ...mark, result })}
                style={[styles.grade, isChosen && { backgroundColor: colors[result] }]}
              >
                <Icon name={RESULT_ICONS[result]} color={isChosen ? 'onAccent' : result} />
                <AppText variant="action" color={isChosen ? 'onAccent' : 'text'}>
                  {word}
                </AppText>
              </TouchableRow>
            );
          })}
        </View>
      </View>
      {mark?.result === 'wrong' && (
        <ChipRow>
          <AppText variant="caption" color="textMuted" style={styles.why}>
            {t('paper.grade.cause')}
          </AppText>
          <CauseChips
            value={mark.cause ?? null}
            onChange={(cause) => onMark(question.id, { ...mark, cause })}
          />
        </ChipRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  // In a narrow window the two grades drop to a line of their own, and share it.
  summary: { flexGrow: 1000, flexShrink: 1, flexBasis: 300 },
  why: { alignSelf: 'center', paddingHorizontal: space.xs },
  grades: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
  grade: {
    flexGrow: 1,
    minWidth: 112,
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.tintSoft,
  },
});
