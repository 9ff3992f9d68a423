import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { contentsOf, partLabel, SOLUTION_PARTS, type Solution } from '@/lib/paper/content';
import { PAGE } from '@/lib/paper/page';

import { Numbered, PreviewContent, Printed, type Scaled } from './PreviewParts';

export function PreviewSolution({
  solution,
  number,
  scale,
}: Scaled & { solution: Solution; number: number }) {
  const { t } = useTranslation();
  const label = (text: string) => (
    <Printed bold scale={scale} size={9} style={styles.label}>
      {text}
    </Printed>
  );
  return (
    <View style={[number > 1 && styles.ruled, { paddingVertical: PAGE.entryPadding * scale }]}>
      <Numbered number={number} scale={scale}>
        {contentsOf(solution).length === 0 && label(t('paper.sheet.noSolution'))}
        {SOLUTION_PARTS.map((part) => {
          const content = solution[part];
          return (
            content && (
              <View key={part} style={part === 'answer' && [styles.answer, { gap: 8 * scale }]}>
                {label(t(partLabel(part, content)))}
                <PreviewContent content={content} scale={scale} />
              </View>
            )
          );
        })}
      </Numbered>
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.onPaperMuted },
  label: { color: colors.onPaperMuted },
  answer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
