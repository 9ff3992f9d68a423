import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useHeld } from '@/hooks/useHeld';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { isFiltering, SORTS, type QuestionFilter } from '@/lib/questions/filter';
import type { QuestionQuery, Slice } from '@/services/questions/find-questions';
import { useCardPageQuery } from '@/store/questions-api';

import { ChoiceChip } from './ChoiceChip';
import { FilterBar } from './FilterBar';
import { NoQuestions } from './NoQuestions';
import { QuestionGrid, type GridProps } from './QuestionGrid';

/** More cards than a screen shows. The page holds one step behind the scroll and two ahead. */
const STEP = 24;
const LONGEST_SEARCH = 200;

function sliceAround(step: number): Slice {
  const offset = Math.max(0, step - 1) * STEP;
  return { offset, limit: (step + 2) * STEP - offset };
}

interface Props extends GridProps {
  query: QuestionQuery;
  onQueryChange(query: QuestionQuery): void;
  /** Controls beside the search field. */
  tools?: ReactNode;
  /** Shown above the grid. */
  header?: ReactNode;
  /** Controls that act on the whole result. */
  renderActions?(total: number): ReactNode;
}

/** Search, filters and the grid of what they find. */
export function QuestionBrowser({
  query,
  onQueryChange,
  tools,
  header,
  renderActions,
  ...grid
}: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<number>>(null);
  const searchField = useRef<TextInput>(null);
  const [step, setStep] = useState(0);
  const found = useCardPageQuery({ ...query, ...sliceAround(step) }, useWhileFocused());
  const total = useHeld(found.data?.total);
  const { filter, sort } = query;

  const followScroll = useCallback(
    (position: number) => setStep(Math.max(0, Math.floor(position / STEP))),
    [],
  );

  function change(changes: Partial<QuestionQuery>) {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setStep(0);
    onQueryChange({ ...query, ...changes });
  }

  const setFilter = (next: QuestionFilter) => change({ filter: next });

  // The field is uncontrolled, so it is told when the search has been cleared from outside it.
  const [firstSearch] = useState(filter.search);
  useEffect(() => {
    if (filter.search === undefined) searchField.current?.clear();
  }, [filter.search]);

  return (
    <View style={styles.browser}>
      <View style={styles.line}>
        <View style={styles.search}>
          <TextField
            ref={searchField}
            label={t('library.search')}
            hideLabel
            icon="search"
            placeholder={t('library.searchHint')}
            defaultValue={firstSearch}
            maxLength={LONGEST_SEARCH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={(search) => setFilter({ ...filter, search })}
            trailing={
              filter.search ? (
                <IconButton
                  icon="close"
                  label={t('library.clearText')}
                  onPress={() => setFilter({ ...filter, search: undefined })}
                />
              ) : null
            }
          />
        </View>
        {tools}
      </View>
      <View style={styles.controls}>
        <View style={styles.filters}>
          <FilterBar filter={filter} onChange={setFilter} />
        </View>
        <View style={[styles.line, styles.result]}>
          <AppText
            variant="small"
            color="textSecondary"
            aria-live="polite"
            testID="result-count"
            style={styles.count}
          >
            {total !== undefined && t('common.questions', { count: total })}
          </AppText>
          <ChoiceChip
            label={t('library.sort')}
            icon="sort"
            options={SORTS.map((value) => ({ value, label: t(`library.sorts.${value}`) }))}
            value={sort}
            onChange={(chosen) => change({ sort: chosen })}
          />
          {renderActions?.(total ?? 0)}
        </View>
      </View>
      {header}
      <Loaded query={found}>
        {(page) =>
          page.total === 0 ? (
            <NoQuestions onClear={isFiltering(filter) ? () => setFilter({}) : undefined} />
          ) : (
            <QuestionGrid ref={list} page={page} onScrollTo={followScroll} {...grid} />
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  // The filters take all spare room on a shared line, and the result all of a line of its own.
  filters: { flexGrow: 1000, flexShrink: 1, flexBasis: 560 },
  result: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap' },
  count: { flexGrow: 1 },
});
