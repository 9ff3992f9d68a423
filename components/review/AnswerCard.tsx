import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AiTextBadge } from '@/components/ai/AiNotices';
import { RichText } from '@/components/text/RichText';
import { AppText } from '@/components/ui/AppText';
import { StoredImage } from '@/components/ui/StoredImage';
import { colors, radius, size, space, typography } from '@/constants/theme';
import type { Question } from '@/services/questions/read-question';

/** The answer, the note to self and the explanation. It brings no surface of its own. */
export function AnswerCard({ question }: { question: Question }) {
  const { t } = useTranslation();
  const { answer, note, explanationPhoto: photo, explanationText: text } = question;
  const isExplained = Boolean(photo || text);

  if (!answer && !note && !isExplained) {
    return (
      <AppText variant="small" color="textSecondary">
        {t('review.noAnswer')}
      </AppText>
    );
  }
  return (
    <View style={styles.parts}>
      {answer ? (
        <Part isOneRow title={t('question.text.answer')}>
          <View style={styles.answer}>
            <RichText text={answer} tone="dark" fontSize={typography.title.fontSize} />
          </View>
        </Part>
      ) : null}
      {note ? (
        <Part title={t('question.text.note')}>
          <AppText>{note}</AppText>
        </Part>
      ) : null}
      {isExplained && (
        <Part title={t('review.explanation')}>
          {photo && (
            <StoredImage
              name={photo.file}
              label={t('question.photo.explanation')}
              style={[styles.photo, { aspectRatio: photo.width / photo.height }]}
            />
          )}
          {text ? <RichText text={text} tone="dark" /> : null}
          {text && question.explanationSource === 'ai' ? <AiTextBadge /> : null}
        </Part>
      )}
    </View>
  );
}

interface PartProps {
  title: string;
  isOneRow?: boolean;
  children: ReactNode;
}

function Part({ title, isOneRow, children }: PartProps) {
  return (
    <View style={isOneRow ? styles.row : styles.part}>
      <AppText variant="group" color="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.md },
  part: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  answer: { flex: 1 },
  photo: {
    width: '100%',
    maxWidth: size.sheet,
    marginVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
});
