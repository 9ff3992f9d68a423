import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Capture } from '@/components/capture/useCapture';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EditorFrame } from '@/components/ui/EditorFrame';
import { size, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { hasReachedDetails, unsavedParts } from '@/lib/capture/draft';
import { acceptCrop, openCamera, rotatePhoto } from '@/lib/capture/steps';
import { cornerFault, cornersOf, orderCorners } from '@/lib/photos/corners';
import { cornersAt, shownSize, type Source } from '@/lib/photos/picture';
import { turnCorners } from '@/lib/photos/turns';
import { useFramesQuery } from '@/store/capture-api';

import { CropStage } from './CropStage';
import { FrameBadges } from './FrameBadges';
import { PhotoStrip } from './PhotoStrip';
import { useCorners } from './useCorners';

interface Props {
  capture: Capture;
  source: Source;
  title: string;
  onCancel(): void;
}

export function CropEditor({ capture, source, title, onCancel }: Props) {
  const { t } = useTranslation();
  const { draft, move } = capture;
  const { isPhone, fontScale } = useWindowSize();
  const photo = shownSize(source);
  const redone = draft.recropping ? draft[draft.role]?.parts.at(-1) : undefined;
  const { corners, tapCount, live, place } = useCorners(redone?.corners ?? cornersOf(photo));
  const { currentData: suggested = [] } = useFramesQuery(source);

  const fault = cornerFault(corners, photo);
  const taken = [...draft.finished, ...unsavedParts(draft)]
    .filter((part) => part.source.path === source.path && part !== redone)
    .map((part) => cornersAt(part, source.turns));

  function rotate() {
    place(orderCorners(turnCorners(corners, photo, 1)));
    move(rotatePhoto);
  }

  function hint() {
    if (tapCount > 0) return t('capture.crop.tapMore', { count: 4 - tapCount });
    return t(`capture.crop.${fault ?? (suggested.length > 0 ? 'hintWithFrames' : 'hint')}`);
  }

  const tools = [
    { icon: 'rotate', label: t('capture.crop.rotate'), onPress: rotate },
    { icon: 'expand', label: t('capture.crop.whole'), onPress: () => place(cornersOf(photo)) },
    { icon: 'camera', label: t('capture.crop.newPhoto'), onPress: () => move(openCamera) },
  ] as const;

  return (
    <EditorFrame
      title={title}
      onCancel={onCancel}
      cancelLabel={draft.savedCount > 0 && !hasReachedDetails(draft) ? t('common.done') : undefined}
      action={
        <Button
          variant="primary"
          pill
          label={t('common.next')}
          disabled={fault !== null || tapCount > 0}
          onPress={() => move(acceptCrop(orderCorners(corners)))}
        />
      }
    >
      <View style={styles.tools}>
        {tools.map(({ icon, ...tool }) => (
          <Chip key={icon} icon={isPhone ? undefined : icon} {...tool} />
        ))}
      </View>
      <CropStage source={source} live={live}>
        {(box) => (
          <FrameBadges
            box={box}
            // A badge must not swallow the tap for a corner.
            suggested={tapCount > 0 ? [] : suggested}
            taken={taken}
            current={corners}
            onPick={place}
          />
        )}
      </CropStage>
      {/* Its height is fixed, so that a longer hint never moves the photo under the finger. */}
      <View style={[styles.hint, { height: size.touch * Math.min(2, Math.max(1, fontScale)) }]}>
        <AppText
          variant={isPhone ? 'caption' : 'small'}
          role="status"
          color={fault && tapCount === 0 ? 'wrong' : 'textSecondary'}
          centered
          style={styles.words}
        >
          {hint()}
        </AppText>
        {tapCount > 0 && (
          <Chip label={t('capture.crop.startOver')} onPress={() => place(corners)} />
        )}
      </View>
      {draft.sources.length > 1 && <PhotoStrip capture={capture} />}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1 },
});
