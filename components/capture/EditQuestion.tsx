import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';
import { changedDetails } from '@/lib/capture/form';
import { detailsSchema } from '@/lib/questions/details';
import type { Question } from '@/services/questions/read-question';
import { useUpdateQuestionMutation } from '@/store/questions-api';

import { AnswerFields, FilingFields } from './details/DetailsFields';
import { LineInput, RichInput } from './details/FormInputs';
import { submit, useDetailsForm } from './details/useDetailsForm';
import { useExit } from './useExit';

/** The Details form on a saved question. */
export function EditQuestion({ question }: { question: Question }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [opened] = useState(() => detailsSchema.parse(question));
  const form = useDetailsForm(opened);
  const { isDirty } = form.formState;
  const exit = useExit(() => isDirty, useGoBack(`/question/${question.id}`));
  const [updateQuestion] = useUpdateQuestionMutation();
  const hasPhoto = question.photo !== null;

  const [save, isSaving] = useAction(() =>
    submit(form, { hasPhoto }, async (details) => {
      await updateQuestion({ id: question.id, changes: changedDetails(opened, details) }).unwrap();
      toast.show(t('common.saved'));
      exit.finish();
    }),
  );

  return (
    <Sheet
      title={t('details.editTitle')}
      closeLabel={t('common.cancel')}
      onClose={exit.cancel}
      footer={<Button variant="primary" label={t('common.save')} busy={isSaving} onPress={save} />}
    >
      <LineInput form={form} name="title" />
      {!hasPhoto && <RichInput form={form} name="text" />}
      <FilingFields form={form} />
      <AnswerFields form={form} />
      {hasPhoto && <RichInput form={form} name="text" />}
      <RichInput form={form} name="explanationText" />
    </Sheet>
  );
}
