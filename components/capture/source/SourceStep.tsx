import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BusyCover } from '@/components/capture/BusyCover';
import type { Capture } from '@/components/capture/useCapture';
import { Banner } from '@/components/ui/Banner';
import { EditorFrame } from '@/components/ui/EditorFrame';
import { colors, radius, size, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useWindowSize } from '@/hooks/useWindowSize';
import { showPhoto, typeQuestion } from '@/lib/capture/steps';
import { AppError } from '@/lib/errors/app-error';
import { pickFromGallery } from '@/services/capture/gallery';

import { CameraNotice } from './CameraNotice';
import { SourceControls, type SourceChoice } from './SourceControls';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoIntake } from './usePhotoIntake';

interface Props {
  capture: Capture;
  title: string;
  /** The photo would begin a new question, so several may be picked, or one typed instead. */
  startsQuestions: boolean;
  notice?: ReactNode;
  onCancel(): void;
}

/** The camera, with the gallery beside its shutter. */
export function SourceStep({ capture, title, startsQuestions, notice, onCancel }: Props) {
  const { t } = useTranslation();
  const { draft, move } = capture;
  const { isLandscape } = useWindowSize();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const { takeIn, isOpening, refusal } = usePhotoIntake(capture);
  const camera = useRef<CameraView>(null);
  const [lens, setLens] = useState<'starting' | 'ready' | 'unavailable'>('starting');

  async function takePicture() {
    const picture = await camera.current
      ?.takePictureAsync({ quality: 0.92, imageType: 'jpg' })
      .catch(() => null);
    if (!picture) throw new AppError('capture.errors.camera');
    return [picture];
  }
  const [shoot, isShooting] = useAction(() => takeIn(takePicture()));

  function otherChoice(): SourceChoice | undefined {
    if (draft.shown) {
      const onPress = () => move(showPhoto(draft.shown));
      return { icon: 'crop', label: t('capture.samePhoto'), onPress };
    }
    if (!startsQuestions) return undefined;
    return { icon: 'keyboard', label: t('capture.type'), onPress: () => move(typeQuestion) };
  }

  const hasCamera = access.status === 'granted' && lens !== 'unavailable';
  const reason = access.status === 'granted' ? 'unavailable' : access.status;
  return (
    <EditorFrame title={title} onCancel={onCancel}>
      <View style={[styles.body, isLandscape && styles.beside]}>
        <View style={[styles.finder, !isLandscape && styles.across]}>
          {hasCamera && isFocused && (
            <CameraView
              ref={camera}
              facing="back"
              onCameraReady={() => setLens('ready')}
              onMountError={() => setLens('unavailable')}
              style={StyleSheet.absoluteFill}
            />
          )}
          {!hasCamera && reason && <CameraNotice reason={reason} onAsk={access.request} />}
          <View style={styles.notices}>
            <View style={styles.notice}>
              {refusal ? <Banner icon="warning" tone="error" message={refusal} /> : notice}
            </View>
          </View>
        </View>
        <SourceControls
          upright={isLandscape}
          gallery={{
            icon: 'image',
            label: t('capture.gallery'),
            onPress: () => takeIn(pickFromGallery(startsQuestions)),
          }}
          other={otherChoice()}
          shutter={
            hasCamera ? { disabled: lens !== 'ready' || isShooting, onPress: shoot } : undefined
          }
        />
      </View>
      {isOpening && <BusyCover />}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  beside: { flexDirection: 'row', paddingLeft: space.lg, paddingBottom: space.lg },
  finder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.background,
  },
  across: { marginHorizontal: space.md },
  notices: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    alignItems: 'center',
  },
  notice: {
    width: '100%',
    maxWidth: size.sheet,
    borderRadius: radius.card,
    backgroundColor: colors.bar,
  },
});
