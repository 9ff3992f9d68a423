import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckWorkingButton } from '@/components/ai/CheckWorkingButton';
import { InkSheet } from '@/components/ink/InkSheet';
import { QuestionFace, useFaceHeight } from '@/components/ink/QuestionFace';
import { ToolButton, ToolGroup } from '@/components/ink/ToolButton';
import { usePageWindows } from '@/components/ink/usePageWindows';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowSize } from '@/hooks/useWindowSize';
import { usedQuestionHeight } from '@/lib/ink/sheet';
import type { Stroke } from '@/lib/ink/stroke';
import { MAX_ZOOM } from '@/lib/ink/viewport';
import { arrangeSession } from '@/lib/review/arrange';
import type { Question } from '@/services/questions/read-question';

import { useReplay } from './useReplay';

const ZOOM_STEP = 1.5;
const ROOM_FOR_LABELS = 440;
const UNMEASURED = { width: 1, height: 1 };

interface Props {
  question: Question;
  strokes: Stroke[];
  onCheck(): void;
}

/** The sheet of a past session, which can be zoomed and replayed but not changed. */
export function PastSheet({ question, strokes, onCheck }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowSize();
  const [measured, onLayout] = useMeasuredSize();
  const [faceHeight, onMeasure] = useFaceHeight(question);
  const { ink, isPlaying, toggle } = useReplay(strokes);

  const area = measured ?? UNMEASURED;
  const questionHeight = useMemo(
    () => usedQuestionHeight(faceHeight, strokes),
    [faceHeight, strokes],
  );
  const frames = useMemo(
    () => arrangeSession(area, questionHeight, strokes),
    [area, questionHeight, strokes],
  );
  const pages = usePageWindows({ ink, frames, questionHeight, paperGrows: false });
  const working = frames.paper.height > 0 ? pages.paper : pages.question;
  const { zoom } = working.window.viewport;

  return (
    <>
      <View testID="past-sheet" style={styles.sheet} onLayout={onLayout}>
        {measured && strokes.length > 0 && (
          <InkSheet ink={ink} pages={pages}>
            <QuestionFace question={question} onMeasure={onMeasure} />
          </InkSheet>
        )}
      </View>
      <View style={styles.bar}>
        <Button
          pill
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'history.stop' : 'history.replay')}
          onPress={toggle}
          style={styles.replay}
        />
        <CheckWorkingButton compact={area.width / fontScale < ROOM_FOR_LABELS} onPress={onCheck} />
        <ToolGroup>
          <ToolButton
            icon="zoomOut"
            label={t('history.zoomOut')}
            disabled={zoom <= 1}
            onPress={() => working.zoomBy(1 / ZOOM_STEP)}
          />
          <ToolButton
            icon="zoomIn"
            label={t('history.zoomIn')}
            disabled={zoom >= MAX_ZOOM}
            onPress={() => working.zoomBy(ZOOM_STEP)}
          />
        </ToolGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  replay: { flex: 1 },
});
