import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useTags } from '@/hooks/useLabels';
import { useToast } from '@/hooks/useToast';
import { tagKey } from '@/lib/questions/tags';
import { useAddTagMutation } from '@/store/tags-api';

import { TagNameDialog } from './TagNameDialog';

const SUGGESTIONS = 10;

interface Props {
  ids: readonly string[];
  onDone(): void;
  onClose(): void;
}

export function AddTagsDialog({ ids, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const tags = useTags();
  const [addTag] = useAddTagMutation();
  const count = ids.length;

  return (
    <TagNameDialog
      title={t('library.selection.tagTitle', { count })}
      describe={() => ({ action: t('library.selection.tag') })}
      onSubmit={async (name) => {
        await addTag({ ids, name }).unwrap();
        toast.show(t('library.selection.tagged', { count }));
        onDone();
      }}
      onClose={onClose}
      renderSuggestions={(typed, submit) => (
        <ChipRow>
          {tags
            .filter(({ name }) => tagKey(name).includes(tagKey(typed)))
            .slice(0, SUGGESTIONS)
            .map(({ name }) => (
              <Chip key={name} icon="add" label={name} onPress={() => submit(name)} />
            ))}
        </ChipRow>
      )}
    />
  );
}
