import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckWorkingButton } from '@/components/ai/CheckWorkingButton';
import { useInkFact } from '@/components/ink/useInkFact';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Size } from '@/lib/geometry/shapes';
import type { Result } from '@/lib/schedule/session';
import type { Attempt } from '@/services/review/attempt';

import { LastResult } from './LastResult';
import { ResultButtons } from './ResultButtons';
import type { ReviewProps } from './review-props';

/** The room from which there is space for each of these. */
const ROOM_FOR = { skipLabel: 350, checkLabel: 480, oneRow: 760, causes: 480 };

interface Props extends ReviewProps {
  attempt: Attempt;
  room: Size;
  showsAnswer: boolean;
  onShowAnswer(showsAnswer: boolean): void;
  onCheck(): void;
  onResult(result: Result): void;
}

export function Controls({ attempt, room, queue, actions, showsAnswer, ...props }: Props) {
  const { t } = useTranslation();
  const { fontScale, isPhone } = useWindowSize();
  const { question, ink } = attempt;
  const isEmpty = useInkFact(ink, 'isEmpty');
  const isFull = useInkFact(ink, 'isFull');
  const width = room.width / fontScale;
  const isOneRow = width >= ROOM_FOR.oneRow;
  const leadsWithAnswer = question.category === 'memorise' && !showsAnswer;
  const last = queue.marked.at(-1);
  // A phone needs the room, so there it shrinks to its undo once the learner has moved on.
  const isLastFolded = last !== undefined && isPhone && (showsAnswer || !isEmpty);
  const skip = {
    variant: 'secondary',
    icon: 'skip',
    label: t('review.skip'),
    accessibilityHint: t('review.skipHint'),
    disabled: queue.waiting.length < 2,
    onPress: actions.skip,
  } as const;

  return (
    <View style={styles.stack}>
      {isFull && <Banner tone="error" icon="warning" message={t('ink.full')} />}
      {last && !isLastFolded && (
        <LastResult
          marked={last}
          actions={actions}
          offersCauses={room.height / fontScale >= ROOM_FOR.causes}
        />
      )}
      <View style={isOneRow ? styles.row : styles.stack}>
        <View style={styles.row}>
          {isLastFolded && (
            <IconButton
              variant="secondary"
              icon="restore"
              label={t('review.undoResult')}
              onPress={actions.undo}
            />
          )}
          <Button
            pill
            variant={leadsWithAnswer ? 'primary' : 'secondary'}
            icon={showsAnswer ? 'eyeOff' : 'eye'}
            label={t(showsAnswer ? 'review.hideAnswer' : 'review.showAnswer')}
            onPress={() => props.onShowAnswer(!showsAnswer)}
            style={styles.reveal}
          />
          <CheckWorkingButton
            compact={isOneRow || width < ROOM_FOR.checkLabel}
            disabled={isEmpty}
            onPress={props.onCheck}
          />
          {width >= ROOM_FOR.skipLabel && !isLastFolded ? (
            <Button pill {...skip} />
          ) : (
            <IconButton {...skip} />
          )}
        </View>
        <ResultButtons box={question.box} disabled={props.isResting} onResult={props.onResult} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reveal: { flexGrow: 1, flexShrink: 1, minWidth: 160 },
});
