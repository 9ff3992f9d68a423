import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AiActions } from '@/components/ai/AiActions';
import { AiPanel } from '@/components/ai/AiPanel';
import { SessionHistory } from '@/components/history/SessionHistory';
import { BelowFold } from '@/components/ui/BelowFold';
import { IconButton } from '@/components/ui/Button';
import { Columns, useHasTwoColumns } from '@/components/ui/Columns';
import { MainAction } from '@/components/ui/MainAction';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDates } from '@/hooks/useDates';
import { useStartReview } from '@/hooks/useStartReview';
import type { AiRequest } from '@/lib/ai/request';
import type { Question } from '@/services/questions/read-question';

import { AnswerPanel } from './AnswerPanel';
import { KeepOrDelete } from './KeepOrDelete';
import { PhotoCard } from './PhotoCard';
import { QuestionFacts } from './QuestionFacts';
import { SchedulePanel } from './SchedulePanel';
import { TextEditor, type TextKind } from './TextEditor';
import { TextPanel } from './TextPanel';
import { TypedQuestion } from './TypedQuestion';

export function QuestionScreen({ question }: { question: Question }) {
  const { t } = useTranslation();
  const isWide = useHasTwoColumns();
  const dates = useDates();
  const startReview = useStartReview();
  const [aiRequest, setAiRequest] = useState<AiRequest>();
  const [editedText, setEditedText] = useState<TextKind>();
  const { id, photo } = question;

  const reviewNow = {
    icon: 'play',
    label: t('question.reviewNow'),
    onPress: () => startReview({ kind: 'picked', ids: [id] }),
  } as const;
  const schedule = <SchedulePanel question={question} />;
  const editText = () => setEditedText('text');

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
            onPress={() => router.navigate(`/question/${id}/edit`)}
          />
          <MainAction place="header" {...reviewNow} />
        </ScreenHeader>
      }
      footer={
        <>
          <MainAction place="footer" {...reviewNow} />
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
      <Columns
        ratio={1.45}
        left={
          <>
            {photo ? (
              <PhotoCard questionId={id} role="question" photo={photo} />
            ) : (
              <TypedQuestion question={question} onEdit={editText} />
            )}
            <QuestionFacts question={question} />
            {!isWide && schedule}
            <BelowFold>
              {photo && <TextPanel question={question} onEdit={editText} />}
              <AnswerPanel question={question} onEdit={setEditedText} />
            </BelowFold>
          </>
        }
        right={
          <>
            {isWide && schedule}
            <BelowFold>
              <AiActions question={question} onOpen={setAiRequest} />
              <SessionHistory question={question} />
              <KeepOrDelete question={question} />
            </BelowFold>
          </>
        }
      />
    </Screen>
  );
}
