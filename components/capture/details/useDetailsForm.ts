import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formSchema, formValues, type FormValues } from '@/lib/capture/form';
import type { Details } from '@/lib/questions/details';
import { LIMITS } from '@/lib/questions/limits';

export type DetailsForm = UseFormReturn<FormValues, unknown, Details>;

export const useDetailsForm = (details?: Partial<FormValues>): DetailsForm =>
  useForm({
    defaultValues: formValues(details),
    resolver: zodResolver(formSchema),
    mode: 'onChange',
  });

/** Saves if the form is in order. Otherwise each error shows beside its field. */
export const submit = (
  form: DetailsForm,
  { hasPhoto }: { hasPhoto: boolean },
  save: (details: Details) => Promise<void>,
) =>
  form.handleSubmit(async (details) => {
    if (hasPhoto || details.text) await save(details);
    else
      form.setError(
        'text',
        { message: 'details.textRequired' satisfies ParseKeys },
        { shouldFocus: true },
      );
  })();

export type TextName =
  'title' | 'scope' | 'newTag' | 'answer' | 'note' | 'text' | 'explanationText';

/** The input keeps its own text: handing it back on each key would break Korean composition. */
export function useTextInput({ control }: DetailsForm, name: TextName) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [defaultValue] = useState(field.value);
  const rule = fieldState.error?.message as ParseKeys | undefined;
  return {
    ref: field.ref,
    defaultValue,
    onChangeText: field.onChange,
    error: rule && t(rule, LIMITS),
  };
}
