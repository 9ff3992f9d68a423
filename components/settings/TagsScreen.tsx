import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { TagNameDialog } from '@/components/library/TagNameDialog';
import { Button, IconButton } from '@/components/ui/Button';
import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, radius, space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useWindowSize } from '@/hooks/useWindowSize';
import { tagKey } from '@/lib/questions/tags';
import type { Label } from '@/services/questions/labels';
import { useTagsQuery } from '@/store/questions-api';

import { useTagActions } from './useTagActions';

export function TagsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll="none" header={<ScreenHeader title={t('settings.tags.title')} />}>
      <Loaded query={useTagsQuery()}>
        {(tags) =>
          tags.length > 0 ? (
            <TagList tags={tags} />
          ) : (
            <EmptyState
              icon="tag"
              title={t('settings.tags.empty')}
              message={t('settings.tags.emptyMessage')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function TagList({ tags }: { tags: Label[] }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const paddingBottom = useBottomClearance(false);
  const { rename, merge, remove } = useTagActions();
  const [editing, setEditing] = useState<{ tag: string; step: 'rename' | 'merge' }>();
  const close = () => setEditing(undefined);
  const others = tags.filter(({ name }) => name !== editing?.tag);
  const Action = isNarrow ? IconButton : Button;

  return (
    <>
      <FlatList
        data={tags}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            detail={t('common.questions', { count: item.count })}
            style={styles.row}
          >
            <Action
              variant="plain"
              accessibilityHint={item.name}
              icon="edit"
              label={t('settings.tags.rename')}
              onPress={() => setEditing({ tag: item.name, step: 'rename' })}
            />
            <Action
              variant="plain"
              accessibilityHint={item.name}
              icon="merge"
              label={t('settings.tags.merge')}
              disabled={tags.length < 2}
              onPress={() => setEditing({ tag: item.name, step: 'merge' })}
            />
            <Action
              variant="plain"
              accessibilityHint={item.name}
              icon="trash"
              label={t('common.delete')}
              onPress={() => remove(item)}
            />
          </ListRow>
        )}
      />
      {editing?.step === 'rename' && (
        <TagNameDialog
          title={t('settings.tags.renameTitle', { tag: editing.tag })}
          initialName={editing.tag}
          describe={(typed) =>
            others.some(({ name }) => tagKey(name) === tagKey(typed))
              ? { action: t('settings.tags.merge'), hint: t('settings.tags.willMerge') }
              : { action: t('settings.tags.rename') }
          }
          onSubmit={(name) => rename(editing.tag, name).then(close)}
          onClose={close}
        />
      )}
      {editing?.step === 'merge' && (
        <ChoiceDialog
          title={t('settings.tags.mergeTitle', { tag: editing.tag })}
          options={others.map(({ name }) => ({ value: name, label: name }))}
          onChoose={(name) => {
            close();
            void merge(editing.tag, name);
          }}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 0,
    marginBottom: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
});
