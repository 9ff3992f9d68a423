import { useImperativeHandle, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { TextField } from '@/components/ui/TextField';
import { withTag } from '@/lib/capture/form';
import { offers } from '@/lib/capture/offers';
import { useTagsQuery } from '@/store/questions-api';

import { useTextInput, type DetailsForm } from './useDetailsForm';

export function TagsInput({ form }: { form: DetailsForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const { data: earlier = [] } = useTagsQuery();
  const { value: chosen, onChange: choose } = useController({ control, name: 'tags' }).field;
  const typed = useWatch({ control, name: 'newTag' });
  const { ref, ...entry } = useTextInput(form, 'newTag');
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current, []);

  function add(tag: string) {
    const { tags, fault } = withTag(form.getValues('tags'), tag);
    if (fault) return form.setError('newTag', { message: fault });
    choose(tags);
    entry.onChangeText('');
    input.current?.clear();
  }

  function remove(tag: string) {
    choose(chosen.filter((other) => other !== tag));
    void form.trigger('newTag');
  }

  const addTyped = () => add(form.getValues('newTag'));
  const names = earlier.map(({ name }) => name);
  return (
    <View>
      <TextField
        ref={input}
        label={t('details.labels.tags')}
        placeholder={t('details.examples.tags')}
        autoCapitalize="none"
        autoComplete="off"
        blurOnSubmit={false}
        onSubmitEditing={addTyped}
        trailing={typed !== '' && <IconButton icon="add" label={t('details.addTag')} onPress={addTyped} />}
        {...entry}
      />
      <ChipRow>
        {chosen.map((tag) => (
          <Chip
            key={tag}
            role="button"
            selected
            text={tag}
            label={t('details.removeTag', { tag })}
            trailingIcon="close"
            onPress={() => remove(tag)}
          />
        ))}
      </ChipRow>
      <ChipRow scroll>
        {offers(names, typed, chosen).map((tag) => (
          <Chip key={tag} icon="add" label={tag} onPress={() => add(tag)} />
        ))}
      </ChipRow>
    </View>
  );
}
