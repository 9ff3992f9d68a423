import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { colors, radius, space } from '@/constants/theme';
import { LIMITS } from '@/lib/questions/limits';

import { RichText } from './RichText';

/** A field for text with maths, which shows underneath how the text will look. */
export function RichTextField({ onChangeText, ...field }: Omit<TextFieldProps, 'value'>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(field.defaultValue ?? '');
  // Typing never waits for the typesetting, nor does a paste that is far over the limit.
  const previewed = useDeferredValue(typed.trim().slice(0, LIMITS.text));

  return (
    <View style={styles.field}>
      <TextField
        multiline
        autoCorrect={false}
        hint={t('text.hint')}
        {...field}
        onChangeText={(text) => {
          setTyped(text);
          onChangeText?.(text);
        }}
      />
      {previewed ? (
        <View testID="text-preview" style={styles.preview}>
          <AppText variant="micro" color="onPaperMuted">
            {t('text.preview')}
          </AppText>
          <RichText text={previewed} tone="paper" />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  preview: {
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
});
