import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useErrorText } from '@/hooks/useErrorText';

interface Props {
  title: string;
  initialName?: string;
  /** The action's label, and a hint under the field, for what has been typed so far. */
  describe(typed: string): { action: string; hint?: string };
  /** A rejection shows beside the field. */
  onSubmit(name: string): Promise<void>;
  onClose(): void;
  renderSuggestions?(typed: string, submit: (name: string) => void): ReactNode;
}

export function TagNameDialog({
  title,
  initialName = '',
  describe,
  onSubmit,
  onClose,
  renderSuggestions,
}: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [typed, setTyped] = useState(initialName);
  const [error, setError] = useState<string>();
  const [submit, busy] = useAction((name: string) =>
    onSubmit(name).catch((failure) => setError(errorText(failure))),
  );
  const { action, hint } = describe(typed);

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: action, variant: 'primary', busy, onPress: () => submit(typed) },
      ]}
    >
      <TextField
        label={t('settings.tags.name')}
        defaultValue={initialName}
        hint={hint}
        error={error}
        autoFocus
        autoCapitalize="none"
        onChangeText={(name) => {
          setTyped(name);
          setError(undefined);
        }}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      />
      {renderSuggestions?.(typed, submit)}
    </Dialog>
  );
}
