import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AiTextBadge } from '@/components/ai/AiNotices';
import { RichText } from '@/components/text/RichText';
import type { ButtonProps } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useHeld } from '@/hooks/useHeld';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import type { Question } from '@/services/questions/read-question';
import { useCanRetakeQuery } from '@/store/capture-api';

import { openPhotoEditor } from './open-photo-editor';
import { PaperCard } from './PaperCard';

const FONT_SIZE = 19;

/** A question without a photo has its text on the paper instead. */
export function TypedQuestion({ question, onEdit }: { question: Question; onEdit(): void }) {
  const { t } = useTranslation();
  const canAddPhoto = useHeld(useCanRetakeQuery(question.id, useWhileFocused()).data);

  const tools: ButtonProps[] = [
    { icon: 'edit', label: t('question.text.edit.text'), onPress: onEdit },
  ];
  if (canAddPhoto) {
    const onPress = () => openPhotoEditor(question.id, 'question', 'replace');
    tools.push({ icon: 'camera', label: t('question.photo.add.question'), onPress });
  }

  return (
    <PaperCard tools={tools}>
      <View style={styles.text}>
        {question.textSource === 'ai' && <AiTextBadge />}
        <RichText text={question.text} tone="paper" fontSize={FONT_SIZE} />
      </View>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 120, justifyContent: 'center', gap: space.md, padding: space.sm },
});
