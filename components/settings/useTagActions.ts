import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import type { Label } from '@/services/questions/labels';
import { useDeleteTagMutation, useRenameTagMutation } from '@/store/tags-api';

export function useTagActions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [renameTag] = useRenameTagMutation();
  const [deleteTag] = useDeleteTagMutation();

  const rename = (from: string, to: string) => renameTag({ from, to }).unwrap();

  const [merge] = useAction(async (from: string, to: string) => {
    const isSure = await confirm({
      title: t('settings.tags.mergeConfirm', { tag: to }),
      message: t('settings.tags.mergeMessage', { from, to }),
      confirmLabel: t('settings.tags.merge'),
    });
    if (isSure) await rename(from, to);
  });

  const [remove] = useAction(async ({ name, count }: Label) => {
    const isSure = await confirm({
      title: t('settings.tags.deleteTitle', { tag: name }),
      message: t('settings.tags.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) await deleteTag(name).unwrap();
  });

  return { rename, merge, remove };
}
