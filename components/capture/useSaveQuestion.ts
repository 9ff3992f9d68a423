import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useTranscribe } from '@/hooks/useTranscribe';
import { photosToCome } from '@/lib/capture/draft';
import { followingDetails } from '@/lib/capture/form';
import { nextQuestion } from '@/lib/capture/steps';
import { finishPicture } from '@/store/capture-api';
import { useCreateQuestionMutation } from '@/store/questions-api';

import { submit, type DetailsForm } from './details/useDetailsForm';
import type { Capture } from './useCapture';

interface Options {
  transcribe: boolean;
  onFinished(): void;
}

export function useSaveQuestion(
  { draft, folder, move }: Capture,
  form: DetailsForm,
  { transcribe, onFinished }: Options,
) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const startTranscribing = useTranscribe();
  const [createQuestion] = useCreateQuestionMutation();

  return useAction((then: 'finish' | 'another') =>
    submit(form, { hasPhoto: draft.question !== null }, async (details) => {
      const photo = await dispatch(finishPicture(folder, draft.question));
      const explanationPhoto = await dispatch(finishPicture(folder, draft.explanation));
      const id = draft.questionId;
      await createQuestion({ ...details, id, photo, explanationPhoto }).unwrap();

      const isLast = then === 'finish' && photosToCome(draft).length === 0;
      // Back in the crop editor, the title counts what is saved, and a toast would cover its tools.
      if (isLast || draft.typed) toast.show(t('common.saved'));
      if (transcribe && photo) startTranscribing(id);
      if (isLast) return onFinished();
      form.reset(followingDetails(details));
      move(nextQuestion(newId(), then === 'another' ? 'same' : 'waiting'));
    }),
  );
}
