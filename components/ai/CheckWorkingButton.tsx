import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { useHasApiKey } from '@/hooks/useApiKey';
import { useToast } from '@/hooks/useToast';

interface Props {
  onPress(): void;
  disabled?: boolean;
  /** Shows the icon alone, for narrow bars. */
  compact?: boolean;
}

export function CheckWorkingButton({ onPress, disabled, compact }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const hasKey = useHasApiKey();
  const hint = t('ai.errors.noKey');

  const shared = {
    icon: 'sparkles',
    variant: 'secondary',
    label: t('ai.check.action'),
    accessibilityHint: hasKey ? undefined : hint,
    disabled: disabled || !hasKey,
    onPress,
  } as const;

  return (
    <View>
      {compact ? <IconButton {...shared} /> : <Button pill {...shared} />}
      {/* A bar has no room for the hint, so a tap on the disabled button brings it up. */}
      {hasKey === false && (
        <Pressable
          testID="check-needs-key"
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => toast.show(hint)}
        />
      )}
    </View>
  );
}
