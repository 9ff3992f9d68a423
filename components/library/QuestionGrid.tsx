import { useMemo, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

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
export function QuestionGrid({
  page,
  selectedIds,
  onPress,
  onLongPress,
  onScrollTo,
  bottomPadding,
  ref,
}: Props) {
  const { columns, rowHeight, rowsInView, row } = useGridShape();
  const scopeColor = useScopeColor();
  const rowCount = Math.ceil(page.total / columns);
  const rows = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);

  function renderCell(position: number) {
    const card = page.cards[position - page.offset];
    const key = position % columns;
    if (!card)
      return (
        <View
          key={key}
          style={[styles.cell, styles.gap, position < page.total && styles.waiting]}
        />
      );
    return (
      <QuestionCard
        key={key}
        testID="question-card"
        card={card}
        color={scopeColor(card.scope)}
        selected={selectedIds?.has(card.id)}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.cell}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      testID="question-grid"
      data={rows}
      renderItem={({ index }) => (
        <View style={[styles.row, row]}>
          {Array.from({ length: columns }, (_, column) => renderCell(index * columns + column))}
        </View>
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
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  // As wide as a card with its border.
  gap: { padding: 2 },
  waiting: { borderRadius: radius.card, backgroundColor: colors.card },
});
