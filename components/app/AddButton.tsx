import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size } from '@/constants/theme';

/** Beside the tab bar, or floating over a tab in a narrow window. `style` places it. */
export function AddButton({ style }: { style: ViewStyle }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('common.addQuestion')}
      onPress={() => router.navigate('/capture')}
      style={[styles.button, style]}
    >
      <Icon name="add" size={28} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: size.addButton,
    height: size.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 14px ${colors.scrim}`,
  },
});
