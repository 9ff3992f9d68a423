import { memo, useDeferredValue, useMemo, type Ref } from 'react';
import { FlatList, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';
import { useScopeColor } from '@/hooks/useScopeColor';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Card } from '@/services/questions/cards';
import type { CardPage } from '@/services/questions/find-questions';

import { QuestionCard } from './QuestionCard';

const CAPTION_HEIGHT = 60;
/** The least that the tab bar, search and filters take from the window. */
const CONTROLS_HEIGHT = 180;

export interface GridProps {
  /** Leave it out where cards are not being selected. */
  selectedIds?: ReadonlySet<string>;
  onPress(card: Card): void;
  onLongPress?(card: Card): void;
  bottomPadding: number;
}

interface Props extends GridProps {
  page: CardPage;
  /** Reports the position of the first card in view. */
  onScrollTo(position: number): void;
  ref: Ref<FlatList<number>>;
}

function useGridShape() {
  const { width, height: windowHeight, gutter, isPhone, fontScale } = useWindowSize();
  return useMemo(() => {
    const [narrowest, gap] = isPhone ? [160, space.sm] : [230, space.lg];
    const room = Math.min(width, size.page) - 2 * gutter + gap;
    const columns = Math.max(1, Math.floor(room / (narrowest + gap)));
    const height = Math.round(Math.max(146, (room / columns) * 0.64) + CAPTION_HEIGHT * fontScale);
    return {
      columns,
      rowHeight: height + gap,
      rowsInView: Math.ceil((windowHeight - CONTROLS_HEIGHT) / (height + gap)),
      row: { height: height + gap, paddingBottom: gap, gap },
    };
  }, [fontScale, gutter, isPhone, width, windowHeight]);
}

/** Lays out the whole result, while holding only the page of cards around the scroll position. */
export const QuestionGrid = memo(function QuestionGrid({
  page,
  onScrollTo,
  bottomPadding,
  ref,
  ...handlers
}: Props) {
  const { columns, rowHeight, rowsInView, row } = useGridShape();
  const scopeColor = useScopeColor();
  // A new result starts at the top, so the rows there are drawn first and the rest just after.
  const settled = useDeferredValue(page);
  const rowsOf = ({ total }: CardPage) => Math.ceil(total / columns);
  const rowCount = Math.min(rowsOf(page), Math.max(rowsInView, rowsOf(settled)));
  const rows = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);

  return (
    <FlatList
      ref={ref}
      testID="question-grid"
      data={rows}
      renderItem={({ index }) => (
        <Row
          page={index < rowsInView ? page : settled}
          start={index * columns}
          columns={columns}
          scopeColor={scopeColor}
          style={row}
          {...handlers}
        />
      )}
      onScroll={({ nativeEvent }) =>
        onScrollTo(Math.floor(nativeEvent.contentOffset.y / rowHeight) * columns)
      }
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={rowsInView}
      windowSize={3}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
});

interface RowProps extends Omit<GridProps, 'bottomPadding'> {
  page: CardPage;
  start: number;
  columns: number;
  scopeColor(scope: string): string;
  style: ViewStyle;
}

const Row = memo(function Row({
  page,
  start,
  columns,
  scopeColor,
  style,
  selectedIds,
  ...presses
}: RowProps) {
  function renderCell(_: unknown, column: number) {
    const card = page.cards[start + column - page.offset];
    if (!card) {
      const isComing = start + column < page.total;
      return <View key={column} style={[styles.cell, styles.gap, isComing && styles.waiting]} />;
    }
    return (
      <QuestionCard
        key={column}
        testID="question-card"
        card={card}
        color={scopeColor(card.scope)}
        selected={selectedIds?.has(card.id)}
        style={styles.cell}
        {...presses}
      />
    );
  }
  return <View style={[styles.row, style]}>{Array.from({ length: columns }, renderCell)}</View>;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  // As wide as a card with its border.
  gap: { padding: 2 },
  waiting: { borderRadius: radius.card, backgroundColor: colors.card },
});
