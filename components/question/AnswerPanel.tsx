import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonProps } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { colors, radius, space } from '@/constants/theme';
import type { Question } from '@/services/questions/read-question';

import { Additions } from './Additions';
import { openPhotoEditor } from './open-photo-editor';
import { PhotoCard } from './PhotoCard';
import type { TextKind } from './TextEditor';
import { TextSection } from './TextSection';

const PARTS = [
  { kind: 'answer', icon: 'check' },
  { kind: 'note', icon: 'note' },
  { kind: 'explanationText', icon: 'keyboard' },
] as const;

interface Props {
  question: Question;
  onEdit(kind: TextKind): void;
}

export function AnswerPanel({ question, onEdit }: Props) {
  const { t } = useTranslation();
  const { id, explanationPhoto } = question;
  const written = PARTS.filter(({ kind }) => question[kind]);

  const offers = PARTS.filter(({ kind }) => !question[kind]).map(({ kind, icon }): ButtonProps => ({
    icon,
    label: t(`question.text.add.${kind}`),
    onPress: () => onEdit(kind),
  }));
  if (!explanationPhoto) {
    const onPress = () => openPhotoEditor(id, 'explanation', 'replace');
    offers.push({ icon: 'camera', label: t('question.photo.add.explanation'), onPress });
  }

  return (
    <Panel title={t('question.answerTitle')}>
      {written.length > 0 && (
        <View style={styles.tiles}>
          {written.map(({ kind }) => (
            <View key={kind} style={[styles.tile, styles[kind]]}>
              <TextSection question={question} kind={kind} onEdit={() => onEdit(kind)} />
            </View>
          ))}
        </View>
      )}
      {explanationPhoto && (
        <PhotoCard questionId={id} role="explanation" photo={explanationPhoto} />
      )}
      <Additions offers={offers} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexShrink: 1,
    padding: space.lg,
    paddingTop: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  answer: { flexGrow: 1, flexBasis: 170 },
  note: { flexGrow: 2, flexBasis: 280 },
  explanationText: { width: '100%' },
});
