import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { paperLayoutSchema, type PaperLayout } from '@/lib/paper/layout';

const CHOICES = paperLayoutSchema.shape;

interface Props {
  layout: PaperLayout;
  onChange(layout: PaperLayout): void;
}

function ChoiceRow<Value>(choice: ComponentProps<typeof Segmented<Value>>) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{choice.label}</AppText>
      <Segmented {...choice} style={styles.choices} />
    </View>
  );
}

export function PageSizeRow({ layout, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      label={t('paper.layout.pageSize')}
      options={CHOICES.pageSize.options.map((value) => ({
        value,
        label: t(`paper.layout.${value}`),
      }))}
      value={layout.pageSize}
      onChange={(pageSize) => onChange({ ...layout, pageSize })}
    />
  );
}

export function ColumnsRow({ layout, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      label={t('paper.layout.columns')}
      options={[...CHOICES.columns.values].map((value) => ({
        value,
        label: t(`paper.layout.columns${value}`),
      }))}
      value={layout.columns}
      onChange={(columns) => onChange({ ...layout, columns })}
    />
  );
}

export function AnswerSpaceRow({ layout, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      label={t('paper.layout.answerSpace')}
      options={CHOICES.answerSpace.options.map((value) => ({
        value,
        label: t(`paper.layout.${value}`),
      }))}
      value={layout.answerSpace}
      onChange={(answerSpace) => onChange({ ...layout, answerSpace })}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  // Beside its label a choice keeps its own width, and on a line of its own it fills the line.
  label: { flexGrow: 1000 },
  choices: { flexGrow: 1, flexShrink: 1, minWidth: 140 },
});
