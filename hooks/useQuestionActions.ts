import { useTranslation } from 'react-i18next';

import { useDeleteQuestionsMutation, useSetArchivedMutation } from '@/store/questions-api';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

interface Callbacks {
  onArchived?(): void;
  onDeleted(): void;
}

/** Archiving and deleting, with their confirmation and feedback, for one question or many. */
export function useQuestionActions(ids: readonly string[], { onArchived, onDeleted }: Callbacks) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const [archiveQuestions] = useSetArchivedMutation();
  const [deleteQuestions] = useDeleteQuestionsMutation();
  const count = ids.length;

  const [setArchived] = useAction(async (archived: boolean) => {
    await archiveQuestions({ ids, archived }).unwrap();
    toast.show(t(archived ? 'question.archived' : 'question.unarchived', { count }));
    onArchived?.();
  });

  const [remove] = useAction(async () => {
    const isSure = await confirm({
      title: t('question.delete.title', { count }),
      message: t('question.delete.message', { count }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return;
    await deleteQuestions(ids).unwrap();
    toast.show(t('question.delete.done', { count }));
    onDeleted();
  });

  return { setArchived, remove };
}
