import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuestionActions } from '@/hooks/useQuestionActions';
import type { Question } from '@/services/questions/read-question';

export function KeepOrDelete({ question: { id, archived } }: { question: Question }) {
  const { t } = useTranslation();
  const { setArchived, remove } = useQuestionActions([id], { onDeleted: useGoBack('/library') });
  return (
    <SettingsCard>
      <ListRow
        icon="archive"
        label={t(archived ? 'question.unarchive' : 'question.archive')}
        detail={archived ? undefined : t('question.archiveHint')}
        onPress={() => setArchived(!archived)}
      />
      <ListRow icon="trash" destructive label={t('common.delete')} onPress={remove} />
    </SettingsCard>
  );
}
