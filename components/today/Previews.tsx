import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QuestionCard } from '@/components/library/QuestionCard';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Card } from '@/services/questions/cards';

const PLACES = 3;
/** A card starts at this height, for the smallest tablets, and grows into any room there is. */
const LEAST_PICTURE = 100;
const CAPTION = 76;

const open = ({ id }: Card) => router.navigate(`/question/${id}`);

interface Props {
  cards: Card[];
  colorOf(scope: string): string;
}

/** The head of a queue. On a phone it scrolls sideways, so that the cards stay readable. */
export function Previews({ cards, colorOf }: Props) {
  const { isPhone, fontScale } = useWindowSize();
  if (cards.length === 0) return null;

  const places = cards.slice(0, PLACES).map((card) => (
    <View key={card.id} style={[styles.place, isPhone ? styles.fixed : styles.shared]}>
      <QuestionCard
        testID="queue-preview"
        card={card}
        color={colorOf(card.scope)}
        onPress={open}
        style={{ flexGrow: 1, height: LEAST_PICTURE + CAPTION * fontScale }}
      />
    </View>
  ));
  if (!isPhone) return <View style={styles.row}>{places}</View>;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.row}>
      {places}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', marginHorizontal: -space.xs },
  place: { paddingHorizontal: space.xs },
  shared: { flex: 1 },
  fixed: { width: 232, minHeight: 200 },
});
