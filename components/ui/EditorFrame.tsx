import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  onCancel(): void;
  cancelLabel?: string;
  /** The forward action, at the right. */
  action?: ReactNode;
  children: ReactNode;
}

/** A full-screen editor on black. */
export function EditorFrame({ title, onCancel, cancelLabel, action, children }: Props) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.editor}>
      <View style={styles.bar}>
        <View style={styles.side}>
          <Button
            variant="plain"
            pill
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </View>
        <AppText variant="strong" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <View style={[styles.side, styles.end]}>{action}</View>
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, backgroundColor: colors.editor },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  side: { flexGrow: 1, flexBasis: 96, flexDirection: 'row' },
  end: { justifyContent: 'flex-end', paddingRight: space.xs },
  title: { flexShrink: 1 },
});
