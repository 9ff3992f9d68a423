import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AiPanel } from '@/components/ai/AiPanel';
import { colors, space } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { AiRequest } from '@/lib/ai/request';
import type { Cause } from '@/lib/schedule/session';
import type { Attempt } from '@/services/review/attempt';
import type { Question } from '@/services/questions/read-question';

import { Controls } from './Controls';
import { Desk } from './Desk';
import type { ReviewProps } from './review-props';
import { RevealedAnswer } from './RevealedAnswer';
import { ReviewHeader } from './ReviewHeader';
import { usePalmGuard } from './usePalmGuard';
import { useSolvingClock } from './useSolvingClock';

/** What the learner has opened or chosen for one question. The next starts with none of it. */
interface Aids {
  attempt: Attempt;
  showsAnswer?: boolean;
  cause?: Cause;
  request?: AiRequest;
}

interface Props extends ReviewProps {
  attempt: Attempt;
  upNext?: Question;
}

/** Stays mounted from one question to the next, because its canvases are slow to set up. */
export function Solving({ attempt, upNext, ...review }: Props) {
  const { question, ink, sessionId } = attempt;
  const [area, onLayout] = useMeasuredSize();
  const [aids, setAids] = useState<Aids>({ attempt });
  if (aids.attempt !== attempt) setAids({ attempt });
  const change = (changes: Partial<Aids>) => setAids((before) => ({ ...before, ...changes }));
  const palmGuard = usePalmGuard(ink);
  useSolvingClock(attempt);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.screen} {...palmGuard}>
      <SafeAreaView style={styles.content}>
        <ReviewHeader attempt={attempt} queue={review.queue} />
        <View testID="desk" style={styles.desk} onLayout={onLayout}>
          {area && (
            <Desk
              area={area}
              attempt={attempt}
              upNext={upNext}
              answer={
                aids.showsAnswer && (
                  <RevealedAnswer
                    question={question}
                    onExplain={() => change({ request: { kind: 'explain' } })}
                  />
                )
              }
            >
              {(width) => (
                <Controls
                  {...review}
                  attempt={attempt}
                  room={{ width, height: area.height }}
                  showsAnswer={aids.showsAnswer ?? false}
                  onShowAnswer={(showsAnswer) => change({ showsAnswer })}
                  onCheck={() =>
                    change({ request: { kind: 'check', strokes: ink.strokes, sessionId } })
                  }
                  onResult={(result) => review.actions.mark(result, aids.cause ?? null)}
                />
              )}
            </Desk>
          )}
        </View>
      </SafeAreaView>
      {aids.request && (
        <AiPanel
          question={question}
          request={aids.request}
          cause={aids.cause}
          onCause={(cause) => change({ cause })}
          onClose={() => change({ request: undefined })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, gap: space.sm, padding: space.lg, paddingTop: space.sm },
  desk: { flex: 1 },
});
