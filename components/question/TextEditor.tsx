import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RichTextField } from '@/components/text/RichTextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useErrorText } from '@/hooks/useErrorText';
import { useConfirmDiscard, useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { Question } from '@/services/questions/read-question';
import { useUpdateQuestionMutation } from '@/store/questions-api';

export type TextKind = 'text' | 'explanationText' | 'answer' | 'note';

interface Props {
  question: Question;
  kind: TextKind;
  onClose(): void;
}

export function TextEditor({ question, kind, onClose }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const confirmDiscard = useConfirmDiscard();
  const [updateQuestion] = useUpdateQuestionMutation();
  // A transcription that arrives meanwhile must not change the field under the learner's hands.
  const [opened] = useState(question[kind]);
  const typed = useRef(opened);
  const [error, setError] = useState<string>();
  const isChanged = () => typed.current !== opened;
  useLeaveGuard(isChanged);

  const [save, busy] = useAction(() =>
    updateQuestion({ id: question.id, changes: isChanged() ? { [kind]: typed.current } : {} })
      .unwrap()
      .then(onClose, (failure) => setError(errorText(failure))),
  );

  return (
    <Sheet
      title={t(`question.text.${opened ? 'edit' : 'add'}.${kind}`)}
      onClose={async () => (!isChanged() || (await confirmDiscard())) && onClose()}
      footer={<Button variant="primary" label={t('common.save')} busy={busy} onPress={save} />}
    >
      <RichTextField
        label={t(`question.text.${kind}`)}
        defaultValue={opened}
        multiline={kind === 'text' || kind === 'explanationText'}
        error={error}
        onChangeText={(text) => {
          typed.current = text;
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
