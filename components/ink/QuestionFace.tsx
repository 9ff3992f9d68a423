import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { StoredImage } from '@/components/ui/StoredImage';
import { PAGE_MARGIN, PAGE_WIDTH, photoPageHeight, photoRect } from '@/lib/ink/sheet';
import type { Question } from '@/services/questions/read-question';

/** In sheet units. Stored ink lies on text set like this, so neither may change. */
const TEXT_SIZE = 34;
const TEXT_MARGIN = 40;
const UNMEASURED_HEIGHT = 300;

type OnMeasure = (questionId: string, height: number) => void;

/** The height of a question's face in sheet units. That of a text is known once it is laid out. */
export function useFaceHeight({ id, photo }: Question): [number, OnMeasure] {
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const onMeasure = useCallback<OnMeasure>((questionId, height) => {
    if (height > 0) setMeasured((before) => ({ ...before, [questionId]: height }));
  }, []);
  return [photo ? photoPageHeight(photo) : (measured[id] ?? UNMEASURED_HEIGHT), onMeasure];
}

interface Props {
  question: Question;
  /** Loads and lays it out unseen, so that it can be shown without delay. */
  isHidden?: boolean;
  onMeasure: OnMeasure;
}

/** What is printed on the question page, at one point to a sheet unit. */
export const QuestionFace = memo(function QuestionFace({ question, isHidden, onMeasure }: Props) {
  const { id, title, photo, text } = question;
  return (
    <View
      testID={isHidden ? undefined : 'question-face'}
      aria-hidden={isHidden}
      style={[styles.face, isHidden && styles.hidden]}
    >
      {photo ? (
        <StoredImage
          testID={isHidden ? undefined : 'question-image'}
          name={photo.file}
          label={title}
          style={{ margin: PAGE_MARGIN, height: photoRect(photo).height }}
        />
      ) : (
        <View
          testID="question-text"
          style={styles.text}
          onLayout={({ nativeEvent }) => onMeasure(id, nativeEvent.layout.height)}
        >
          <RichText text={text} tone="paper" fontSize={TEXT_SIZE} fixed />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  face: { position: 'absolute', width: PAGE_WIDTH },
  hidden: { opacity: 0 },
  text: { padding: TEXT_MARGIN },
});
