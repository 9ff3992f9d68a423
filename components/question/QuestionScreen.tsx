import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AiActions } from '@/components/ai/AiActions';
import { AiPanel } from '@/components/ai/AiPanel';
import { SessionHistory } from '@/components/history/SessionHistory';
import { Button, IconButton } from '@/components/ui/Button';
import { Columns, useHasTwoColumns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDates } from '@/hooks/useDates';
import { useStartReview } from '@/hooks/useStartReview';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { AiRequest } from '@/lib/ai/request';
import type { Question } from '@/services/questions/read-question';

import { AnswerPanel } from './AnswerPanel';
import { KeepOrDelete } from './KeepOrDelete';
import { PhotoSlot } from './PhotoSlot';
import { QuestionFacts } from './QuestionFacts';
import { SchedulePanel } from './SchedulePanel';
import { TextEditor, type TextKind } from './TextEditor';
import { TextPanel } from './TextPanel';

export function QuestionScreen({ question }: { question: Question }) {
  const { t } = useTranslation();
  const { isPhone } = useWindowSize();
  const isWide = useHasTwoColumns();
  const dates = useDates();
  const startReview = useStartReview();
  const [aiRequest, setAiRequest] = useState<AiRequest>();
  const [editedText, setEditedText] = useState<TextKind>();
  // The photo and the schedule show at once, without waiting for maths to be typeset.
  const isSettled = useDeferredValue(true, false);

  const reviewNow = (
    <Button
      variant="primary"
      pill={!isPhone}
      icon="pen"
      label={t('question.reviewNow')}
      onPress={() => startReview({ kind: 'picked', ids: [question.id] })}
    />
  );
  const schedule = <SchedulePanel question={question} />;
  const text = <TextPanel question={question} onEdit={() => setEditedText('text')} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={question.title}
          subtitle={t('question.added', { date: dates.format(question.addedOn) })}
        >
          <IconButton
            variant="secondary"
            icon="edit"
            label={t('common.edit')}
            onPress={() => router.navigate(`/question/${question.id}/edit`)}
          />
          {!isPhone && reviewNow}
        </ScreenHeader>
      }
      footer={
        <>
          {editedText && (
            <TextEditor
              question={question}
              kind={editedText}
              onClose={() => setEditedText(undefined)}
            />
          )}
          {aiRequest && (
            <AiPanel
              question={question}
              request={aiRequest}
              onClose={() => setAiRequest(undefined)}
            />
          )}
        </>
      }
    >
      <QuestionFacts question={question} />
      <Columns
        ratio={1.45}
        left={
          <>
            {!question.photo && text}
            <PhotoSlot question={question} role="question" />
            {isPhone && reviewNow}
            {!isWide && schedule}
            {isSettled && question.photo && text}
            {isSettled && (
              <AnswerPanel
                question={question}
                onEditText={() => setEditedText('explanationText')}
              />
            )}
          </>
        }
        right={
          <>
            {isWide && schedule}
            {isSettled && (
              <>
                <AiActions question={question} onOpen={setAiRequest} />
                <SessionHistory question={question} />
                <KeepOrDelete question={question} />
              </>
            )}
          </>
        }
      />
    </Screen>
  );
}
