import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/ui/AppText';
import { Overlay } from '@/components/ui/Dialog';
import { EditorFrame } from '@/components/ui/EditorFrame';
import { Segmented } from '@/components/ui/Segmented';
import { StoredImage } from '@/components/ui/StoredImage';
import { space } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { Photo } from '@/lib/photos/photo';

interface Props {
  photo: Photo;
  title: string;
  onClose(): void;
}

/** A photo on the whole screen, zoomable, with its version from before any retouching. */
export function PhotoViewer({ photo, title, onClose }: Props) {
  const { t } = useTranslation();
  const [stage, measureStage] = useMeasuredSize();
  const [file, setFile] = useState(photo.file);
  return (
    <Overlay onClose={onClose}>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <EditorFrame title={title} cancelLabel={t('common.close')} onCancel={onClose}>
          <View onLayout={measureStage} style={styles.stage}>
            {stage && (
              <ResumableZoom maxScale={4} extendGestures>
                <StoredImage
                  name={file}
                  label={title}
                  fullSize
                  style={fitContainer(photo.width / photo.height, stage)}
                />
              </ResumableZoom>
            )}
          </View>
          <View style={styles.footer}>
            {photo.original && (
              <Segmented
                label={t('question.photo.version')}
                options={[
                  { value: photo.file, label: t('question.photo.clean') },
                  { value: photo.original, label: t('question.photo.original') },
                ]}
                value={file}
                onChange={setFile}
              />
            )}
            <AppText variant="caption" color="textMuted" centered>
              {t('question.photo.zoomHint')}
            </AppText>
          </View>
        </EditorFrame>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  footer: { alignItems: 'center', gap: space.sm, padding: space.md },
});
