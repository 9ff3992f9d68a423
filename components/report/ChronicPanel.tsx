import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import { useScopeColor } from '@/hooks/useScopeColor';
import type { Card } from '@/services/questions/cards';

import { ChronicLink } from './ChronicLink';
import { QuestionRow } from './QuestionRow';

/** The link to the chronic list, above the list's first questions. */
export function ChronicPanel({ count, worst }: { count: number; worst: Card[] }) {
  const { t } = useTranslation();
  const colorOf = useScopeColor();
  return (
    <ChronicLink count={count}>
      {worst.length > 0 && (
        <View style={styles.rows}>
          {worst.map((card) => (
            <QuestionRow
              key={card.id}
              card={card}
              color={colorOf(card.scope)}
              pictureWidth={72}
              onPress={() => router.navigate(`/question/${card.id}`)}
            >
              <AppText variant="caption" color="textMuted">
                {t('question.schedule.missed', { count: card.wrongStreakTotal })}
              </AppText>
            </QuestionRow>
          ))}
        </View>
      )}
    </ChronicLink>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
