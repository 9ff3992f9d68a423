import { useTranslation } from 'react-i18next';

import { RichText } from '@/components/text/RichText';
import { Panel } from '@/components/ui/Panel';
import { Field } from '@/components/ui/TextField';
import type { Question } from '@/services/questions/read-question';

import { PhotoSlot } from './PhotoSlot';
import { EditableText } from './TextPanel';

export function AnswerPanel({ question, onEditText }: { question: Question; onEditText(): void }) {
  const { t } = useTranslation();
  const lines = [
    { label: t('question.answer.short'), text: question.answer },
    { label: t('question.answer.note'), text: question.note },
  ].filter(({ text }) => text);

  return (
    <Panel title={t('question.answer.title')}>
      {lines.map(({ label, text }) => (
        <Field key={label} label={label}>
          <RichText text={text} tone="dark" />
        </Field>
      ))}
      <EditableText question={question} kind="explanationText" onEdit={onEditText} />
      <PhotoSlot question={question} role="explanation" />
    </Panel>
  );
}
