import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useBackPress } from '@/hooks/useBackPress';
import { useHideAddButton } from '@/hooks/useBottomClearance';
import { useQuestionActions } from '@/hooks/useQuestionActions';
import { useWindowSize } from '@/hooks/useWindowSize';
import { PAPER_LIMIT } from '@/lib/paper/draft';
import type { QuestionQuery } from '@/services/questions/find-questions';
import { useLazyQuestionIdsQuery } from '@/store/questions-api';

import { AddTagsDialog } from './AddTagsDialog';

interface Props {
  query: QuestionQuery;
  selectedIds: ReadonlySet<string>;
  /** Undefined ends the selecting. */
  onChange(ids: ReadonlySet<string> | undefined): void;
}

export function SelectionBar({ query, selectedIds, onChange }: Props) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const isFocused = useIsFocused();
  const hideAddButton = useHideAddButton();
  const [findIds] = useLazyQuestionIdsQuery();
  const [isTagging, setIsTagging] = useState(false);
  const ids = [...selectedIds];
  const isArchive = query.filter.archived ?? false;
  const finish = () => onChange(undefined);
  const { setArchived, remove } = useQuestionActions(ids, {
    onArchived: finish,
    onDeleted: finish,
  });
  const [selectAll] = useAction(async () => onChange(new Set(await findIds(query).unwrap())));

  useBackPress(finish, isFocused);
  useEffect(() => {
    hideAddButton(isFocused);
    return () => hideAddButton(false);
  }, [hideAddButton, isFocused]);

  const actions = [
    { icon: 'tag', label: t('library.selection.tag'), onPress: () => setIsTagging(true) },
    {
      icon: 'paper',
      label: t('library.selection.paper'),
      // One more than fits lets the builder say that some were left out.
      onPress: () =>
        router.navigate({
          pathname: '/papers/new',
          params: { ids: ids.slice(0, PAPER_LIMIT + 1).join() },
        }),
    },
    {
      icon: 'archive',
      label: t(isArchive ? 'question.unarchive' : 'question.archive'),
      onPress: () => setArchived(!isArchive),
    },
    { icon: 'trash', label: t('common.delete'), variant: 'danger', onPress: remove },
  ] as const;

  return (
    <ActionBar>
      <View style={[styles.summary, isNarrow && styles.ownLine]}>
        <AppText variant="small" color="textSecondary" aria-live="polite">
          {t('library.selection.count', { count: ids.length })}
        </AppText>
        <Button pill variant="plain" label={t('common.selectAll')} onPress={selectAll} />
      </View>
      {actions.map(({ icon, ...action }) => (
        <Button
          key={icon}
          pill
          icon={isNarrow ? undefined : icon}
          disabled={ids.length === 0}
          style={isNarrow && styles.tight}
          {...action}
        />
      ))}
      {isTagging && <AddTagsDialog ids={ids} onDone={finish} onClose={() => setIsTagging(false)} />}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  ownLine: { width: '100%', paddingLeft: space.md },
  tight: { flexGrow: 1, paddingHorizontal: space.sm },
});
