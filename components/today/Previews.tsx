import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { QuestionCard } from '@/components/library/QuestionCard';
import { space } from '@/constants/theme';
import type { Card } from '@/services/questions/cards';

interface Props {
  cards: Card[];
  /** How many fit in the row. */
  places: number;
  colorOf(scope: string): string;
}

/** The head of a queue. */
export function Previews({ cards, places, colorOf }: Props) {
  if (cards.length === 0) return null;
  return (
    <View style={styles.row}>
      {cards.slice(0, places).map((card) => (
        <View key={card.id} style={[styles.place, { width: `${100 / places}%` }]}>
          <QuestionCard
            testID="queue-preview"
            card={card}
            color={colorOf(card.scope)}
            onPress={() => router.navigate(`/question/${card.id}`)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.xs },
  place: { paddingHorizontal: space.xs },
});
