import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StoredImage } from '@/components/ui/StoredImage';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';
import { changedDetails } from '@/lib/capture/form';
import { detailsSchema } from '@/lib/questions/details';
import type { Question } from '@/services/questions/read-question';
import { useUpdateQuestionMutation } from '@/store/questions-api';

import { AnswerFields, FilingFields } from './details/DetailsFields';
import { LineInput, RichInput } from './details/FormInputs';
import { PicturePaper } from './details/PicturePaper';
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
  const { photo } = question;
  const hasPhoto = photo !== null;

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
      renderAside={
        hasPhoto
          ? (isBeside) => (
              <PicturePaper shape={photo} large={isBeside}>
                <StoredImage
                  name={photo.file}
                  label={t('capture.titles.question')}
                  style={styles.photo}
                />
              </PicturePaper>
            )
          : undefined
      }
      footer={<Button variant="primary" label={t('common.save')} busy={isSaving} onPress={save} />}
    >
      <LineInput form={form} name="title" />
      {!hasPhoto && <RichInput form={form} name="text" />}
      <FilingFields form={form} />
      {hasPhoto && <RichInput form={form} name="text" />}
      <AnswerFields form={form}>
        <RichInput form={form} name="explanationText" />
      </AnswerFields>
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
