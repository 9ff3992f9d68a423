import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { TextField } from '@/components/ui/TextField';
import { withTags } from '@/lib/capture/form';
import { offers } from '@/lib/capture/offers';
import { LIMITS } from '@/lib/questions/limits';
import { splitTags } from '@/lib/questions/tags';
import { useTagsQuery } from '@/store/questions-api';

interface Props {
  value: string[];
  onChange(tags: string[]): void;
  /** Text that is typed and not yet entered. Saving should count it as a tag. */
  defaultTyped?: string;
  onType?(typed: string): void;
  ref?: Ref<TextInput | null>;
}

/** Enter adds what is typed, and earlier tags are offered as chips. */
export function TagsField({ value, onChange, defaultTyped = '', onType, ref }: Props) {
  const { t } = useTranslation();
  const { data: earlier = [] } = useTagsQuery();
  const [typed, setTyped] = useState(defaultTyped);
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  function type(text: string) {
    setTyped(text);
    onType?.(text);
  }

  function add(tags: string[]) {
    const outcome = withTags(value, tags);
    if (outcome.fault) return;
    onChange(outcome.tags);
    type('');
    input.current?.clear();
  }

  const { fault } = withTags(value, splitTags(typed));
  const names = value.length < LIMITS.tagsPerQuestion ? earlier.map(({ name }) => name) : [];
  return (
    <View>
      <TextField
        ref={input}
        label={t('details.labels.tags')}
        placeholder={t('details.examples.tags')}
        autoCapitalize="none"
        autoComplete="off"
        blurOnSubmit={false}
        defaultValue={defaultTyped}
        error={fault && t(fault, LIMITS)}
        onChangeText={type}
        onSubmitEditing={({ nativeEvent }) => add(splitTags(nativeEvent.text))}
        trailing={
          typed !== '' && (
            <IconButton
              icon="add"
              label={t('details.addTag')}
              onPress={() => add(splitTags(typed))}
            />
          )
        }
      />
      <ChipRow>
        {value.map((tag) => (
          <Chip
            key={tag}
            role="button"
            selected
            text={tag}
            label={t('details.removeTag', { tag })}
            trailingIcon="close"
            onPress={() => onChange(value.filter((other) => other !== tag))}
          />
        ))}
      </ChipRow>
      <ChipRow scroll>
        {offers(names, typed, value).map((tag) => (
          <Chip key={tag} icon="add" label={tag} onPress={() => add([tag])} />
        ))}
      </ChipRow>
    </View>
  );
}
