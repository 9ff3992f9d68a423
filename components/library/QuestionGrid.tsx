import { memo, useDeferredValue, useMemo, useRef, type RefObject } from 'react';
import { FlatList, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Card } from '@/services/questions/cards';
import type { CardPage } from '@/services/questions/find-questions';

import { QuestionCard } from './QuestionCard';
import { useDescribeCard, type DescribeCard } from './useDescribeCard';

const CAPTION_HEIGHT = 60;
/** With system text larger than this, cards widen. */
const TEXT_THAT_FITS = 1.2;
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
  list: RefObject<FlatList<number> | null>;
}

function useGridShape() {
  const { width, height: windowHeight, gutter, isPhone, fontScale } = useWindowSize();
  return useMemo(() => {
    const [narrowest, gap] = isPhone ? [160, space.sm] : [230, space.lg];
    const room = Math.min(width, size.page) - 2 * gutter + gap;
    const columns = Math.max(
      1,
      Math.floor(room / (narrowest * Math.max(1, fontScale / TEXT_THAT_FITS) + gap)),
    );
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
  list,
  ...handlers
}: Props) {
  const { columns, rowHeight, rowsInView, row } = useGridShape();
  const describe = useDescribeCard();
  const first = useRef({ position: 0, columns, rowHeight });
  // A new result starts at the top, so the rows there are drawn first and the rest just after.
  const settled = useDeferredValue(page);
  const rowsOf = ({ total }: CardPage) => Math.ceil(total / columns);
  const rowCount = Math.min(rowsOf(page), Math.max(rowsInView, rowsOf(settled)));
  const rows = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);

  const isReshaped = () =>
    first.current.columns !== columns || first.current.rowHeight !== rowHeight;

  function follow(offset: number) {
    if (isReshaped()) return keepPlace();
    first.current.position = Math.floor(Math.max(0, offset) / rowHeight) * columns;
    onScrollTo(first.current.position);
  }

  /** After a rotation the same offset would show other cards, which have not been read. */
  function keepPlace() {
    if (!isReshaped()) return;
    const { position } = first.current;
    first.current = { position, columns, rowHeight };
    list.current?.scrollToOffset({
      offset: Math.floor(position / columns) * rowHeight,
      animated: false,
    });
  }

  return (
    <FlatList
      ref={list}
      testID="question-grid"
      data={rows}
      renderItem={({ index }) => (
        <Row
          page={index < rowsInView ? page : settled}
          start={index * columns}
          columns={columns}
          describe={describe}
          style={row}
          {...handlers}
        />
      )}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
      onContentSizeChange={keepPlace}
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
  describe: DescribeCard;
  style: ViewStyle;
}

const Row = memo(function Row({ page, start, columns, style, selectedIds, ...shared }: RowProps) {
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
        selected={selectedIds?.has(card.id)}
        style={styles.cell}
        {...shared}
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
