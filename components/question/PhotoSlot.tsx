import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { StoredImage } from '@/components/ui/StoredImage';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { PhotoRole } from '@/lib/questions/kinds';
import type { Question } from '@/services/questions/read-question';
import { useCanRetakeQuery } from '@/store/capture-api';
import { useSetQuestionPhotoMutation } from '@/store/questions-api';

import { PhotoViewer } from './PhotoViewer';

/** One of a question's two photos, or the way to add it, with what can be done to it. */
export function PhotoSlot({ question, role }: { question: Question; role: PhotoRole }) {
  const { t } = useTranslation();
  const { height } = useWindowSize();
  const confirm = useConfirm();
  const [setPhoto] = useSetQuestionPhotoMutation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const isQuestion = role === 'question';
  const canRetake =
    useCanRetakeQuery(isQuestion ? question.id : skipToken, useWhileFocused()).data ?? !isQuestion;
  const photo = isQuestion ? question.photo : question.explanationPhoto;
  const name = t(`question.photo.${role}`);

  const open = (action: 'replace' | 'retouch') =>
    router.navigate(`/question/${question.id}/photo?role=${role}&action=${action}`);

  const [remove] = useAction(async () => {
    const isSure = await confirm({
      title: t('question.photo.removeTitle'),
      message: t('question.photo.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isSure) await setPhoto({ id: question.id, role, photo: null }).unwrap();
  });

  return (
    <View style={styles.slot}>
      {photo && (
        <TouchableRow
          label={t('question.photo.enlarge', { photo: name })}
          onPress={() => setIsEnlarged(true)}
          style={styles.paper}
        >
          <StoredImage
            testID={isQuestion ? 'question-image' : undefined}
            name={photo.file}
            style={[
              styles.image,
              { aspectRatio: photo.width / photo.height, maxHeight: height * 0.62 },
            ]}
          />
        </TouchableRow>
      )}
      <ChipRow>
        {photo && (
          <Chip
            icon="zoomIn"
            label={t('question.photo.zoom')}
            onPress={() => setIsEnlarged(true)}
          />
        )}
        {photo && (
          <Chip icon="brush" label={t('question.photo.retouch')} onPress={() => open('retouch')} />
        )}
        {canRetake && (
          <Chip
            icon="camera"
            label={t(photo ? 'question.photo.retake' : `question.photo.add.${role}`)}
            onPress={() => open('replace')}
          />
        )}
        {photo && !isQuestion && <Chip icon="trash" label={t('common.remove')} onPress={remove} />}
      </ChipRow>
      {photo && isEnlarged && (
        <PhotoViewer photo={photo} title={name} onClose={() => setIsEnlarged(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: space.xs },
  paper: {
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
  image: { width: '100%', minHeight: 64 },
});
