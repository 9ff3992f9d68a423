import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerCard } from '@/components/review/AnswerCard';
import { RichText } from '@/components/text/RichText';
import { Sheet } from '@/components/ui/Sheet';
import { StoredImage } from '@/components/ui/StoredImage';
import { colors, radius, space } from '@/constants/theme';
import type { Question } from '@/services/questions/read-question';

interface Props {
  question: Question;
  number: number;
  onClose(): void;
}

export function ExplanationSheet({ question, number, onClose }: Props) {
  const { t } = useTranslation();
  const { photo, text, title } = question;
  return (
    <Sheet title={t('paper.question', { number })} onClose={onClose}>
      <View style={styles.question}>
        {photo ? (
          <StoredImage
            name={photo.file}
            label={title}
            style={[styles.photo, { aspectRatio: photo.width / photo.height }]}
          />
        ) : (
          <RichText text={text} tone="paper" />
        )}
      </View>
      <AnswerCard question={question} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.paper },
  photo: { width: '100%', maxHeight: 300 },
});
