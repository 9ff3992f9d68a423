import { useTranslation } from 'react-i18next';

import { RichTextField } from '@/components/text/RichTextField';
import { TextField } from '@/components/ui/TextField';

import { useTextInput, type DetailsForm } from './useDetailsForm';

interface Props<Name> {
  form: DetailsForm;
  name: Name;
}

export function LineInput({ form, name }: Props<'title' | 'scope' | 'answer' | 'note'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t(`details.labels.${name}`)}
      placeholder={t(`details.examples.${name}`)}
      enterKeyHint="done"
      autoComplete="off"
      {...useTextInput(form, name)}
    />
  );
}

export function RichInput({ form, name }: Props<'text' | 'explanationText'>) {
  const { t } = useTranslation();
  return <RichTextField label={t(`details.labels.${name}`)} {...useTextInput(form, name)} />;
}
