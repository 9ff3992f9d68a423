import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AiPanel } from '@/components/ai/AiPanel';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useStartReview } from '@/hooks/useStartReview';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { CheckRequest } from '@/lib/ai/request';
import { openingPair } from '@/lib/review/comparison';
import { isMiss } from '@/lib/review/queue';
import type { Cause } from '@/lib/schedule/session';
import type { Question } from '@/services/questions/read-question';
import type { Session } from '@/services/sessions/results';
import { useNoteCauseMutation, useSessionsQuery } from '@/store/review-api';

import { SessionPane } from './SessionPane';

/** In a narrower window, two columns of handwriting would be too small to read. */
const SIDE_BY_SIDE_FROM = 660;

interface Props {
  question: Question;
  /** A session to show in place of the latest. */
  sessionId?: string;
}

export function Comparison({ question, sessionId }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useSessionsQuery(question.id, { skip: !isFocused });
  const [request, setRequest] = useState<Required<CheckRequest>>();
  const [noteCause] = useNoteCauseMutation();
  const [confirmCause] = useAction((id: string, cause: Cause) =>
    noteCause({ sessionId: id, cause }).unwrap(),
  );
  const missed = query.data?.filter(isMiss).find(({ id }) => id === request?.sessionId);

  return (
    <Screen
      scroll="none"
      header={<ScreenHeader title={t('history.comparison')} subtitle={question.title} />}
      footer={
        request && (
          <AiPanel
            question={question}
            request={request}
            cause={missed?.cause}
            onCause={missed && ((cause) => confirmCause(missed.id, cause))}
            onClose={() => setRequest(undefined)}
          />
        )
      }
    >
      {isFocused && (
        <Loaded query={{ ...query, data: query.currentData }}>
          {(sessions) => (
            <Panes
              question={question}
              sessionId={sessionId}
              inked={sessions.filter(({ hasInk }) => hasInk)}
              onCheck={setRequest}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

interface PanesProps extends Props {
  inked: Session[];
  onCheck(request: Required<CheckRequest>): void;
}

function Panes({ sessionId, ...shared }: PanesProps) {
  const { t } = useTranslation();
  const { width } = useWindowSize();
  const { bottom } = useSafeAreaInsets();
  const startReview = useStartReview();
  const [first, second] = openingPair(shared.inked, sessionId);
  const lacking = first ? 'one' : 'both';

  return (
    <View
      style={[
        styles.panes,
        width >= SIDE_BY_SIDE_FROM && styles.sideBySide,
        { paddingBottom: bottom + space.lg },
      ]}
    >
      {first && <SessionPane key={first.id} opensOn={first} {...shared} />}
      {second ? (
        <SessionPane key={second.id} opensOn={second} {...shared} />
      ) : (
        <ScrollView style={styles.lacking} contentContainerStyle={styles.centred}>
          <EmptyState
            icon="compare"
            title={t(`history.lacking.${lacking}.title`)}
            message={t(`history.lacking.${lacking}.message`)}
          >
            <Button
              variant="primary"
              label={t('question.reviewNow')}
              onPress={() => startReview({ kind: 'picked', ids: [shared.question.id] })}
            />
          </EmptyState>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  lacking: { flex: 1 },
  centred: { flexGrow: 1 },
});
