import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import type { AiRequest } from '@/lib/ai/request';
import type { Question } from '@/services/questions/read-question';

import { AiFailure, AiLabel, AiWaiting } from './AiNotices';
import { AnswerFooter } from './AnswerFooter';
import { CheckAnswer, type CauseProps } from './CheckAnswer';
import { ExplainAnswer } from './ExplainAnswer';
import { SimilarAnswer } from './SimilarAnswer';
import { SubjectAside } from './SubjectAside';
import { useTutor } from './useTutor';

interface Props extends CauseProps {
  question: Question;
  request: AiRequest;
  onClose(): void;
}

export function AiPanel({ question, request, onClose, ...causeProps }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { stored, ask, cancel, isAsking, error } = useTutor(question.id, request);
  /** How many answers back from the newest the learner has paged. */
  const [age, setAge] = useState(0);
  const answers = stored.data ?? [];
  const answer = answers[age];

  function askAgain() {
    setAge(0);
    ask();
  }

  function content() {
    if (error && !answer) return <AiFailure error={error} onRetry={askAgain} />;
    if (isAsking || !answer) {
      return (
        <AiWaiting message={t(`ai.${request.kind}.waiting`)} onCancel={answer ? cancel : onClose} />
      );
    }
    return (
      <>
        {!!error && (
          <Banner
            tone="error"
            icon="warning"
            message={errorText(error)}
            action={{ label: t('common.retry'), onPress: askAgain }}
          />
        )}
        <AiLabel createdAt={answer.createdAt} />
        <View key={answer.id} testID="ai-answer" style={styles.answer}>
          {answer.kind === 'explain' && <ExplainAnswer explanation={answer.content} />}
          {answer.kind === 'similar' && (
            <SimilarAnswer sourceId={question.id} problems={answer.content.problems} />
          )}
          {answer.kind === 'check' && <CheckAnswer check={answer.content} {...causeProps} />}
        </View>
      </>
    );
  }

  return (
    <Sheet
      title={t(`ai.${request.kind}.title`)}
      onClose={onClose}
      renderAside={(isBeside) => (
        <SubjectAside question={question} request={request} isBeside={isBeside} />
      )}
      footer={
        answer &&
        !isAsking && (
          <AnswerFooter age={age} count={answers.length} onAge={setAge} onAskAgain={askAgain} />
        )
      }
    >
      <Loaded query={stored}>{content}</Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ answer: { gap: space.md } });
