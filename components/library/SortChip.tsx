import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useWindowSize } from '@/hooks/useWindowSize';
import { SORTS, type QuestionSort } from '@/lib/questions/filter';

import { ChoiceChip } from './ChoiceChip';

interface Props {
  sort: QuestionSort;
  onChange(sort: QuestionSort): void;
}

export const SortChip = memo(function SortChip({ sort, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChoiceChip
      label={t('library.sort')}
      icon="sort"
      iconOnly={useWindowSize().isPhone}
      options={SORTS.map((value) => ({ value, label: t(`library.sorts.${value}`) }))}
      value={sort}
      onChange={onChange}
    />
  );
});
