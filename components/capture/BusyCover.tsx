import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

/** Covers the screen while a picture is being opened or stored. */
export function BusyCover() {
  const { t } = useTranslation();
  return (
    <View style={styles.cover}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
