import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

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
  const button = compact ? <IconButton {...shared} /> : <Button pill {...shared} />;
  if (hasKey) return button;

  // A bar has no room for the hint, so a tap on the disabled button brings it up.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.catcher}
      onPress={() => toast.show(hint)}
    >
      {button}
    </Pressable>
  );
}

const styles = StyleSheet.create({ catcher: { pointerEvents: 'box-only' } });
