import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsCard } from '@/components/ui/SettingsCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useErrorText } from '@/hooks/useErrorText';
import { printsEitherWay } from '@/lib/paper/content';
import { checkedTitle, type PaperDraft } from '@/lib/paper/draft';
import type { PaperLayout } from '@/lib/paper/layout';
import type { Question } from '@/services/questions/read-question';

import { AnswerSpaceRow, ColumnsRow, PageSizeRow } from './LayoutRows';
import { useLastLayout } from './useLastLayout';

export interface DraftProps {
  draft: PaperDraft;
  /** In the draft's order. */
  questions: Question[];
  onChange(changes: Partial<PaperDraft>): void;
}

export function PaperOptions({ draft, questions, onChange }: DraftProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [, rememberLayout] = useLastLayout();
  const [firstTitle] = useState(draft.title);
  const { layout, photoIds } = draft;
  const switchable = questions.filter(printsEitherWay);

  function titleError() {
    try {
      checkedTitle(draft);
    } catch (error) {
      return errorText(error);
    }
  }

  function setLayout(chosen: PaperLayout) {
    rememberLayout(chosen);
    onChange({ layout: chosen });
  }

  return (
    <>
      <TextField
        label={t('paper.titleField')}
        defaultValue={firstTitle}
        error={titleError()}
        enterKeyHint="done"
        onChangeText={(title) => onChange({ title })}
      />
      <SettingsCard>
        <PageSizeRow layout={layout} onChange={setLayout} />
        <ColumnsRow layout={layout} onChange={setLayout} />
        <AnswerSpaceRow layout={layout} onChange={setLayout} />
        <SwitchRow
          label={t('paper.layout.withAnswers')}
          value={layout.withAnswers}
          onChange={(withAnswers) => setLayout({ ...layout, withAnswers })}
        />
        {switchable.length > 0 && (
          <SwitchRow
            label={t('paper.photos.all')}
            detail={t('paper.photos.why')}
            value={switchable.every(({ id }) => photoIds.includes(id))}
            onChange={(isOn) => onChange({ photoIds: isOn ? draft.questionIds : [] })}
          />
        )}
      </SettingsCard>
    </>
  );
}
