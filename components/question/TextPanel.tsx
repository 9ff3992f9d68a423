import { useTranslation } from 'react-i18next';

import { AiTextBadge } from '@/components/ai/AiNotices';
import { RichText } from '@/components/text/RichText';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Panel } from '@/components/ui/Panel';
import type { Question } from '@/services/questions/read-question';

import type { TextKind } from './TextEditor';

interface Props {
  question: Question;
  onEdit(): void;
}

export function TextPanel({ question, onEdit }: Props) {
  const { t } = useTranslation();
  return (
    <Panel title={t('question.text.text')}>
      {!question.text && (
        <AppText variant="small" color="textMuted">
          {t('question.text.none')}
        </AppText>
      )}
      <EditableText question={question} kind="text" onEdit={onEdit} />
    </Panel>
  );
}

export function EditableText({ question, kind, onEdit }: Props & { kind: TextKind }) {
  const { t } = useTranslation();
  const text = question[kind];
  const source = kind === 'text' ? question.textSource : question.explanationSource;
  return (
    <>
      {text !== '' && source === 'ai' && <AiTextBadge />}
      {text !== '' && <RichText text={text} tone="dark" />}
      <ChipRow>
        <Chip
          icon={text ? 'edit' : 'keyboard'}
          label={t(`question.text.${text ? 'edit' : 'add'}.${kind}`)}
          onPress={onEdit}
        />
      </ChipRow>
    </>
  );
}
