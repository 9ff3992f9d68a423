import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Loaded } from '@/components/ui/Loaded';
import { space } from '@/constants/theme';
import type { CheckRequest } from '@/lib/ai/request';
import { NO_WORKING } from '@/lib/ink/sheet';
import type { Question } from '@/services/questions/read-question';
import type { Session } from '@/services/sessions/results';
import { useSessionInkQuery } from '@/store/review-api';

import { PastSheet } from './PastSheet';
import { SessionRow } from './SessionRow';

interface Props {
  question: Question;
  /** The sessions that have ink, oldest first. */
  inked: Session[];
  opensOn: Session;
  onCheck(request: Required<CheckRequest>): void;
}

/** One side of the comparison. */
export function SessionPane({ question, inked, opensOn, onCheck }: Props) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(opensOn.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const session = inked.find(({ id }) => id === chosenId) ?? opensOn;
  const query = useSessionInkQuery(session.id);
  const stopChoosing = () => setIsChoosing(false);

  function nameOf(named: Session): string {
    if (named === inked[0]) return t('history.first');
    return named === inked.at(-1)
      ? t('history.latest')
      : t('history.nth', { number: named.number });
  }

  function choose({ id }: Session) {
    setChosenId(id);
    stopChoosing();
  }

  return (
    <View testID="session-pane" style={styles.pane}>
      <SessionRow
        session={session}
        action={
          inked.length > 1
            ? {
                text: nameOf(session),
                icon: 'chevronDown',
                hint: t('history.choose'),
                onPress: () => setIsChoosing(true),
              }
            : undefined
        }
      />
      {/* The sheet is laid out while its ink loads. */}
      <Loaded query={{ ...query, data: query.data ?? NO_WORKING }}>
        {({ strokes, questionText: text }) => (
          <PastSheet
            question={text === null ? question : { ...question, photo: null, text }}
            strokes={strokes}
            onCheck={() => onCheck({ kind: 'check', strokes, sessionId: session.id })}
          />
        )}
      </Loaded>
      {isChoosing && (
        <Dialog
          title={t('history.choose')}
          onClose={stopChoosing}
          actions={[{ label: t('common.cancel'), onPress: stopChoosing }]}
        >
          {inked.map((other) => (
            <SessionRow
              key={other.id}
              session={other}
              action={{
                text: nameOf(other),
                icon: other === session ? 'check' : 'chevronRight',
                onPress: () => choose(other),
              }}
            />
          ))}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, gap: space.sm } });
