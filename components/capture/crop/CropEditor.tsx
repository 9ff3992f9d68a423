import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Capture } from '@/components/capture/useCapture';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EditorFrame } from '@/components/ui/EditorFrame';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { hasReachedDetails, unsavedParts } from '@/lib/capture/draft';
import { acceptCrop, openCamera, rotatePhoto } from '@/lib/capture/steps';
import { cornerFault, cornersOf, orderCorners } from '@/lib/photos/corners';
import { cornersAt, shownSize, type Source } from '@/lib/photos/picture';
import { turnCorners } from '@/lib/photos/turns';

import { CropHint } from './CropHint';
import { CropStage } from './CropStage';
import { PhotoStrip } from './PhotoStrip';
import { useCorners } from './useCorners';
import { useSuggestedFrames } from './useSuggestedFrames';

interface Props {
  capture: Capture;
  source: Source;
  title: string;
  onCancel(): void;
}

export function CropEditor({ capture, source, title, onCancel }: Props) {
  const { t } = useTranslation();
  const { draft, move } = capture;
  const { isNarrow, isLandscape } = useWindowSize();
  const photo = shownSize(source);
  const redone = draft.recropping ? draft[draft.role]?.parts.at(-1) : undefined;
  const { corners, tapCount, live, place } = useCorners(redone?.corners ?? cornersOf(photo));
  const suggested = useSuggestedFrames(source);

  const fault = cornerFault(corners, photo);
  const taken = [...draft.finished, ...unsavedParts(draft)]
    .filter((part) => part.source.path === source.path && part !== redone)
    .map((part) => cornersAt(part, source.turns));

  function rotate() {
    place(orderCorners(turnCorners(corners, photo, 1)));
    move(rotatePhoto);
  }

  const tools = [
    { icon: 'rotate', label: t('capture.crop.rotate'), onPress: rotate },
    { icon: 'expand', label: t('capture.crop.whole'), onPress: () => place(cornersOf(photo)) },
    { icon: 'camera', label: t('capture.crop.newPhoto'), onPress: () => move(openCamera) },
  ] as const;
  const isBetweenQuestions = draft.savedCount > 0 && !hasReachedDetails(draft);

  return (
    <EditorFrame
      title={isBetweenQuestions ? t('capture.crop.saved', { count: draft.savedCount }) : title}
      onCancel={onCancel}
      cancelLabel={isBetweenQuestions ? t('common.done') : undefined}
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
      {/* A page is tall, so in landscape the tools stand aside and leave it the height. */}
      <View style={[styles.body, isLandscape && styles.beside]}>
        <View style={[styles.tools, isLandscape && styles.stacked]}>
          {tools.map(({ icon, ...tool }) => (
            <Chip key={icon} icon={isNarrow ? undefined : icon} {...tool} />
          ))}
        </View>
        <View style={styles.body}>
          <CropStage
            source={source}
            live={live}
            // A badge must not swallow the tap for a corner.
            suggested={tapCount > 0 ? [] : suggested}
            taken={taken}
            current={corners}
            onPick={place}
          />
          <CropHint
            tapCount={tapCount}
            fault={fault}
            hasFrames={suggested.length > 0}
            onClearTaps={() => place(corners)}
          />
        </View>
        <View style={isLandscape && styles.stacked}>
          {draft.sources.length > 1 && <PhotoStrip capture={capture} upright={isLandscape} />}
        </View>
      </View>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  beside: { flexDirection: 'row-reverse', paddingHorizontal: space.md },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', minWidth: 148, rowGap: space.xs },
});
