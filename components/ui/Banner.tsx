import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, IconButton, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  message: string;
  tone?: 'info' | 'error';
  action?: ButtonProps;
  onDismiss?(): void;
  /** Shown under the message. */
  children?: ReactNode;
}

/** A notice that stays on its screen. */
export function Banner({ icon, message, tone = 'info', action, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const isError = tone === 'error';
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.banner, isError && styles.error]}>
      <View style={styles.notice}>
        <Icon name={icon} color={isError ? 'wrong' : 'textSecondary'} />
        <View style={styles.texts}>
          <AppText variant="small">{message}</AppText>
          {children}
        </View>
      </View>
      <View style={styles.actions}>
        {action && <Button variant="plain" pill {...action} />}
        {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  error: { backgroundColor: colors.wrongSoft },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1, gap: space.xs },
  actions: { flexDirection: 'row' },
});
