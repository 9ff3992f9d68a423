import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CardPicture } from '@/components/library/CardPicture';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TouchableRow } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { plainPreview } from '@/lib/text/plain-preview';
import type { Question } from '@/services/questions/read-question';

interface Props {
  question: Question;
  number: number;
  onOpen(number: number): void;
  style?: StyleProp<ViewStyle>;
}

/** A paper's question with its answer. A tap opens the explanation. */
export function ItemSummary({ question, number, onOpen, style }: Props) {
  const { t } = useTranslation();
  const { title, photo, text } = question;
  const answer =
    question.answer && t('paper.grade.answer', { answer: plainPreview(question.answer) });
  return (
    <TouchableRow
      label={`${t('paper.question', { number })}: ${t('paper.sheet.explanation')}`}
      accessibilityHint={`${title} ${answer}`}
      onPress={() => onOpen(number)}
      style={[styles.summary, style]}
    >
      <AppText variant="strong" centered style={styles.number}>
        {number}
      </AppText>
      <CardPicture
        small
        card={{ thumbnail: photo?.thumbnail ?? null, excerpt: text }}
        style={styles.picture}
      />
      <View style={styles.texts}>
        <AppText variant="action" numberOfLines={2}>
          {title}
        </AppText>
        {answer ? (
          <AppText variant="small" color="textSecondary">
            {answer}
          </AppText>
        ) : null}
        <View style={styles.link}>
          <AppText variant="caption" color="textMuted">
            {t('paper.sheet.explanation')}
          </AppText>
          <Icon name="chevronRight" size={14} color="textMuted" />
        </View>
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: { minWidth: 24 },
  picture: { width: '30%', maxWidth: 150, height: 80, borderRadius: space.sm },
  texts: { flex: 1, gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center' },
});
