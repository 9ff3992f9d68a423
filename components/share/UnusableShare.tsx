import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBackPress } from '@/hooks/useBackPress';
import { useErrorText } from '@/hooks/useErrorText';

/** For a share with no image or, given an `error`, with one that could not be read. */
export function UnusableShare({ error, onClose }: { error: unknown; onClose(): void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  useBackPress(onClose, useIsFocused());
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      <EmptyState
        icon="imageMissing"
        title={t(error ? 'share.failed' : 'share.unsupported.title')}
        message={error ? errorText(error) : t('share.unsupported.message')}
      >
        <Button variant="primary" label={t('common.close')} onPress={onClose} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center' } });
