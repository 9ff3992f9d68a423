import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowSize } from '@/hooks/useWindowSize';

import { AppText } from './AppText';
import { IconButton } from './Button';

interface Props {
  title?: string;
  subtitle?: string;
  /** Replaces going back a screen. */
  onBack?(): void;
  /** Actions, at the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: Props) {
  const { t } = useTranslation();
  const { isPhone } = useWindowSize();
  const goBack = useGoBack();
  return (
    <View style={[styles.header, !isPhone && styles.roomy]}>
      <IconButton
        variant="secondary"
        icon="back"
        label={t('common.back')}
        onPress={onBack ?? goBack}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText variant={isPhone ? 'strong' : 'heading'} role="heading" numberOfLines={3}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  roomy: { paddingVertical: 20 },
  titles: { flex: 1, paddingLeft: space.xs },
});
