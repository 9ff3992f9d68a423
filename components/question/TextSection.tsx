import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AiTextBadge } from '@/components/ai/AiNotices';
import { RichText } from '@/components/text/RichText';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import type { Question } from '@/services/questions/read-question';

import type { TextKind } from './TextEditor';

interface Props {
  question: Question;
  kind: TextKind;
  /** Its name is then the panel's title. */
  isWholePanel?: boolean;
  onEdit(): void;
}

const isByAi = ({ textSource, explanationSource }: Question, kind: TextKind) =>
  (kind === 'text' && textSource === 'ai') ||
  (kind === 'explanationText' && explanationSource === 'ai');

/** One of a question's texts, under its name and the way to edit it. */
export function TextSection({ question, kind, isWholePanel, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <View style={isWholePanel ? styles.panel : styles.section}>
      <View style={styles.head}>
        <AppText
          role="heading"
          variant={isWholePanel ? 'strong' : 'group'}
          color={isWholePanel ? 'text' : 'textMuted'}
          style={styles.yielding}
        >
          {t(`question.text.${kind}`)}
        </AppText>
        <View style={styles.yielding}>{isByAi(question, kind) && <AiTextBadge />}</View>
        <IconButton
          icon="edit"
          label={t(`question.text.edit.${kind}`)}
          onPress={onEdit}
          style={styles.edit}
        />
      </View>
      <RichText text={question[kind]} tone="dark" />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  section: { gap: 10 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  yielding: { flexShrink: 1 },
  // Its target reaches into the space around the line.
  edit: { margin: -10, marginLeft: 'auto' },
});
