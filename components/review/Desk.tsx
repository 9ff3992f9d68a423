import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { InkSheet } from '@/components/ink/InkSheet';
import { placedAt } from '@/components/ink/PageView';
import { QuestionFace, useFaceHeight } from '@/components/ink/QuestionFace';
import { usePageWindows } from '@/components/ink/usePageWindows';
import { useWritingTools } from '@/components/ink/useWritingTools';
import { colors, radius, space } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useToastClearance } from '@/hooks/useToastClearance';
import type { Size } from '@/lib/geometry/shapes';
import { inkSpan } from '@/lib/ink/bounds';
import { strokesOn, usedQuestionHeight } from '@/lib/ink/sheet';
import { arrangeReview } from '@/lib/review/arrange';
import type { Question } from '@/services/questions/read-question';
import type { Attempt } from '@/services/review/attempt';

/** Until they have been measured. */
const USUAL_HEIGHTS = { controls: 108, answer: 140 };

interface Props {
  area: Size;
  attempt: Attempt;
  upNext?: Question;
  answer: ReactNode;
  /** The controls, for the width that they get. */
  children(width: number): ReactNode;
}

/** Places the sheet's two windows, the answer and the controls. */
export function Desk({ area, attempt: { question, ink }, upNext, answer, children }: Props) {
  const { leftHanded } = useWritingTools();
  const [faceHeight, onMeasure] = useFaceHeight(question);
  const [controlsSize, onControlsLayout] = useMeasuredSize();
  const [answerSize, onAnswerLayout] = useMeasuredSize();
  const controlsHeight = controlsSize?.height ?? USUAL_HEIGHTS.controls;
  useToastClearance(controlsHeight + space.lg);
  const answerHeight = answer ? (answerSize?.height ?? USUAL_HEIGHTS.answer) : 0;
  const showsAnswer = answerHeight > 0;

  // The answer leaves room for what had been written when it was shown.
  const { questionHeight, workingHeight } = useMemo(() => {
    const strokes = showsAnswer ? ink.strokes : [];
    return {
      questionHeight: usedQuestionHeight(faceHeight, strokes),
      workingHeight: inkSpan(strokesOn('paper', strokes)).bottom,
    };
  }, [showsAnswer, faceHeight, ink]);
  const frames = useMemo(
    () =>
      arrangeReview({
        area,
        questionHeight,
        workingHeight,
        answerHeight,
        controlsHeight,
        leftHanded,
      }),
    [area, questionHeight, workingHeight, answerHeight, controlsHeight, leftHanded],
  );
  // The next question is laid out only once this one is on screen.
  const prepared = useDeferredValue(upNext ?? null, null);
  const faces = prepared && prepared.id !== question.id ? [question, prepared] : [question];
  const pages = usePageWindows({ ink, frames, questionHeight, paperGrows: true });
  const { x: left, width } = frames.controls;

  return (
    <>
      <InkSheet isWritable ink={ink} pages={pages}>
        {faces.map((face) => (
          <QuestionFace
            key={face.id}
            question={face}
            isHidden={face !== question}
            onMeasure={onMeasure}
          />
        ))}
      </InkSheet>
      {answer && (
        <ScrollView
          persistentScrollbar
          tabIndex={0}
          style={[styles.answer, placedAt(frames.answer)]}
        >
          <View onLayout={onAnswerLayout}>{answer}</View>
        </ScrollView>
      )}
      <View style={[styles.controls, { left, width }]} onLayout={onControlsLayout}>
        {children(width)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { borderRadius: radius.card, backgroundColor: colors.card },
  controls: { position: 'absolute', bottom: 0 },
});
