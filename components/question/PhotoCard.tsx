import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ButtonProps } from '@/components/ui/Button';
import { StoredImage } from '@/components/ui/StoredImage';
import { TouchableRow } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useHeld } from '@/hooks/useHeld';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Photo } from '@/lib/photos/photo';
import type { PhotoRole } from '@/lib/questions/kinds';
import { useCanRetakeQuery } from '@/store/capture-api';
import { useSetQuestionPhotoMutation } from '@/store/questions-api';

import { openPhotoEditor } from './open-photo-editor';
import { PaperCard } from './PaperCard';
import { PhotoViewer } from './PhotoViewer';

/** The most of the window's height that a tall photo takes. */
const HEIGHT_SHARE = 0.6;

interface Props {
  questionId: string;
  role: PhotoRole;
  photo: Photo;
}

/** One of a question's two photos, with what can be done to it. */
export function PhotoCard({ questionId: id, role, photo }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowSize();
  const confirm = useConfirm();
  const [setPhoto] = useSetQuestionPhotoMutation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const isQuestion = role === 'question';
  const retaking = useCanRetakeQuery(isQuestion ? id : skipToken, useWhileFocused());
  const canRetake = useHeld(retaking.data) ?? !isQuestion;
  const name = t(`question.photo.${role}`);
  const enlarge = () => setIsEnlarged(true);
  const retouch = () => openPhotoEditor(id, role, 'retouch');
  const retake = () => openPhotoEditor(id, role, 'replace');

  const [remove] = useAction(async () => {
    const isSure = await confirm({
      title: t('question.photo.removeTitle'),
      message: t('question.photo.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isSure) await setPhoto({ id, role, photo: null }).unwrap();
  });

  const tools: ButtonProps[] = [
    { icon: 'zoomIn', label: t('question.photo.zoom'), onPress: enlarge },
    { icon: 'brush', label: t('question.photo.retouch'), onPress: retouch },
  ];
  if (canRetake) tools.push({ icon: 'camera', label: t('question.photo.retake'), onPress: retake });
  if (!isQuestion) tools.push({ icon: 'trash', label: t('common.remove'), onPress: remove });

  return (
    <PaperCard tools={tools}>
      <TouchableRow
        label={t('question.photo.enlarge', { photo: name })}
        onPress={enlarge}
        style={styles.target}
      >
        <StoredImage
          testID={isQuestion ? 'question-image' : undefined}
          name={photo.file}
          style={[
            styles.image,
            { aspectRatio: photo.width / photo.height, maxHeight: height * HEIGHT_SHARE },
          ]}
        />
      </TouchableRow>
      {isEnlarged && (
        <PhotoViewer photo={photo} title={name} onClose={() => setIsEnlarged(false)} />
      )}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 64, alignItems: 'center', justifyContent: 'center' },
  image: { width: '100%' },
});
