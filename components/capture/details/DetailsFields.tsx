import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TagsField } from '@/components/capture/TagsField';
import { CauseChips } from '@/components/review/CauseChips';
import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/ChipRow';
import { Segmented } from '@/components/ui/Segmented';
import { Field } from '@/components/ui/TextField';
import { colors, radius, space } from '@/constants/theme';
import { CATEGORIES, LEVELS } from '@/lib/questions/kinds';

import { LineInput } from './FormInputs';
import { ScopeInput } from './ScopeInput';
import { useTextInput, type DetailsForm } from './useDetailsForm';

function TagsInput({ form }: { form: DetailsForm }) {
  const { value, onChange } = useController({ control: form.control, name: 'tags' }).field;
  const { ref, defaultValue, onChangeText } = useTextInput(form, 'newTag');
  return (
    <TagsField
      ref={ref}
      value={value}
      onChange={onChange}
      defaultTyped={defaultValue}
      onType={onChangeText}
    />
  );
}

/** What a question is filed under. */
export function FilingFields({ form }: { form: DetailsForm }) {
  const { t } = useTranslation();
  const { field: level } = useController({ control: form.control, name: 'level' });
  const { field: category } = useController({ control: form.control, name: 'category' });
  return (
    <>
      <ScopeInput form={form} />
      <View style={styles.pair}>
        <View style={styles.level}>
          <Field label={t('details.labels.level')}>
            <Segmented
              label={t('details.labels.level')}
              options={LEVELS.map((value) => ({ value, label: String(value) }))}
              value={level.value}
              onChange={level.onChange}
            />
          </Field>
        </View>
        <View style={styles.category}>
          <Field label={t('details.labels.category')}>
            <Segmented
              label={t('details.labels.category')}
              options={CATEGORIES.map((value) => ({
                value,
                label: t(`common.categories.${value}`),
              }))}
              value={category.value}
              onChange={category.onChange}
              style={styles.wrapping}
            />
          </Field>
        </View>
      </View>
      <TagsInput form={form} />
    </>
  );
}

/** The optional fields. `children` is the explanation, which follows the answer. */
export function AnswerFields({ form, children }: { form: DetailsForm; children: ReactNode }) {
  const { t } = useTranslation();
  const { field: cause } = useController({ control: form.control, name: 'cause' });
  return (
    <>
      <AppText variant="group" role="heading" color="textMuted" style={styles.group}>
        {t('details.optional')}
      </AppText>
      <LineInput form={form} name="answer" />
      {children}
      <Field label={t('details.labels.cause')}>
        <ChipRow>
          <CauseChips value={cause.value} onChange={cause.onChange} />
        </ChipRow>
      </Field>
      <LineInput form={form} name="note" />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  level: { flexGrow: 1, flexBasis: 220 },
  category: { flexGrow: 1, flexShrink: 1 },
  /** In large text a word moves to a second line whole. */
  wrapping: { flexWrap: 'wrap', borderRadius: radius.panel },
  group: { paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.border },
});
