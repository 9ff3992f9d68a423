import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Option } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { useScopes, useTags } from '@/hooks/useLabels';
import { useWindowSize } from '@/hooks/useWindowSize';
import { isFiltering, type QuestionFilter } from '@/lib/questions/filter';
import { CATEGORIES, LEVELS } from '@/lib/questions/kinds';
import type { Label } from '@/services/questions/labels';

import { ChoiceChip } from './ChoiceChip';

const asOption = ({ name }: Label) => ({ value: name, label: name });

interface Props extends Omit<QuestionFilter, 'search'> {
  onChange(changes: QuestionFilter): void;
  onClear(): void;
}

export const FilterBar = memo(function FilterBar({ onChange, onClear, ...filter }: Props) {
  const { t } = useTranslation();
  const { isNarrow, gutter } = useWindowSize();
  const scopes = useScopes();
  const tags = useTags();
  const canClear = isFiltering(filter);

  const choice = <Key extends 'scope' | 'tag' | 'category' | 'level'>(
    key: Key,
    options: Option<QuestionFilter[Key]>[],
  ) => (
    <ChoiceChip
      label={t(`library.filters.${key}`)}
      options={options}
      value={filter[key]}
      onChange={(value) => onChange({ [key]: value })}
      onClear={() => onChange({ [key]: undefined })}
    />
  );

  const toggle = (key: 'chronic' | 'archived') => (
    <Chip
      label={t(`common.${key}`)}
      selected={filter[key] ?? false}
      onPress={() => onChange({ [key]: !filter[key] })}
    />
  );

  return (
    <View style={styles.bar}>
      {canClear && (
        <Chip
          icon="close"
          label={t('library.clearFilters')}
          text={t('library.clear')}
          onPress={onClear}
        />
      )}
      <View style={styles.choices}>
        <ChipRow scroll bleed={isNarrow && !canClear ? gutter : 0}>
          {choice('scope', scopes.map(asOption))}
          {choice('tag', tags.map(asOption))}
          {choice(
            'category',
            CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) })),
          )}
          {choice(
            'level',
            LEVELS.map((level) => ({ value: level, label: t('common.level', { level }) })),
          )}
          {toggle('chronic')}
          {toggle('archived')}
        </ChipRow>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  choices: { flex: 1 },
});
