import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QuestionCard } from '@/components/library/QuestionCard';
import { useDescribeCard } from '@/components/library/useDescribeCard';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Card } from '@/services/questions/cards';

const PLACES = 3;
/** A card starts at this height, for the smallest tablets, and grows into any room there is. */
const LEAST_PICTURE = 100;
const CAPTION = 76;

const open = ({ id }: Card) => router.navigate(`/question/${id}`);

/** The head of a queue. On a phone it scrolls sideways, so that the cards stay readable. */
export function Previews({ cards }: { cards: Card[] }) {
  const { isNarrow, fontScale } = useWindowSize();
  const describe = useDescribeCard();
  if (cards.length === 0) return null;
  const scrolls = isNarrow && cards.length > 1;

  const places = cards.slice(0, PLACES).map((card) => (
    <View key={card.id} style={[styles.place, scrolls ? styles.fixed : styles.shared]}>
      <QuestionCard
        testID="queue-preview"
        card={card}
        describe={describe}
        onPress={open}
        style={{ flexGrow: 1, height: LEAST_PICTURE + CAPTION * fontScale }}
      />
    </View>
  ));
  if (!scrolls) return <View style={styles.row}>{places}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {places}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', marginHorizontal: -space.xs },
  strip: { marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.md },
  place: { paddingHorizontal: space.xs },
  shared: { flex: 1 },
  fixed: { width: 232, minHeight: 200 },
});
