import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';

interface Props {
  reason: 'undetermined' | 'denied' | 'unavailable';
  onAsk(): void;
}

/** Stands where the camera's picture would be. */
export function CameraNotice({ reason, onAsk }: Props) {
  const { t } = useTranslation();
  const openSettings = useOpenSystemSettings();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera"
        title={t(`capture.camera.${reason}.title`)}
        message={t(`capture.camera.${reason}.message`)}
      >
        {reason === 'undetermined' && (
          <Button pill label={t('capture.camera.allow')} onPress={onAsk} />
        )}
        {reason === 'denied' && (
          <Button pill icon="external" label={t('common.openSettings')} onPress={openSettings} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
