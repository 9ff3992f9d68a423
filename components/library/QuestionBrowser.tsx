import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Loaded } from '@/components/ui/Loaded';
import { space } from '@/constants/theme';
import { useHeld } from '@/hooks/useHeld';
import type { QuestionFilter, QuestionSort } from '@/lib/questions/filter';
import type { QuestionQuery } from '@/services/questions/find-questions';

import { FilterBar } from './FilterBar';
import { NoQuestions } from './NoQuestions';
import { QuestionGrid, type GridProps } from './QuestionGrid';
import { SearchField } from './SearchField';
import { SortChip } from './SortChip';
import { useCardWindow } from './useCardWindow';

interface Props extends GridProps {
  query: QuestionQuery;
  /** Keep it stable, so that a keystroke leaves the other controls as they are. */
  onQueryChange(update: (query: QuestionQuery) => QuestionQuery): void;
  /** Controls beside the search field. */
  tools?: ReactNode;
  /** Shown above the grid. */
  header?: ReactNode;
  /** Controls that act on the whole result, whose size is undefined until it has been read. */
  renderActions?(total: number | undefined): ReactNode;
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
  const { found, list, followScroll, rewind } = useCardWindow(query);
  const { total, whyEmpty } = useHeld(found.data) ?? {};
  const { search, ...choices } = query.filter;

  const change = useCallback(
    (changesTo: (query: QuestionQuery) => Partial<QuestionQuery>) => {
      rewind();
      onQueryChange((before) => ({ ...before, ...changesTo(before) }));
    },
    [onQueryChange, rewind],
  );
  const narrow = useCallback(
    (changes: QuestionFilter) => change(({ filter }) => ({ filter: { ...filter, ...changes } })),
    [change],
  );
  const clear = useCallback(() => change(() => ({ filter: {} })), [change]);
  const sortBy = useCallback((sort: QuestionSort) => change(() => ({ sort })), [change]);

  return (
    <View style={styles.browser}>
      <View style={styles.line}>
        <SearchField search={search} onChange={narrow} />
        {tools}
      </View>
      {whyEmpty !== 'noQuestions' && (
        <View style={styles.controls}>
          <View style={styles.filters}>
            <FilterBar {...choices} onChange={narrow} onClear={clear} />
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
            <SortChip sort={query.sort} onChange={sortBy} />
            {renderActions?.(total)}
          </View>
        </View>
      )}
      {header}
      <Loaded query={found}>
        {(page) =>
          page.whyEmpty ? (
            <NoQuestions
              reason={page.whyEmpty}
              onClear={clear}
              onShowArchived={() => narrow({ archived: true })}
            />
          ) : (
            <QuestionGrid list={list} page={page} onScrollTo={followScroll} {...grid} />
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    rowGap: space.xs,
    marginBottom: space.xs,
  },
  // The filters take all spare room on a shared line, and the result all of a line of its own.
  filters: { flexGrow: 1000, flexShrink: 1, flexBasis: 480 },
  result: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap' },
  count: { flexGrow: 1 },
});
