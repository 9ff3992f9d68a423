import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { size, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useErrorText } from '@/hooks/useErrorText';
import { useRestart } from '@/hooks/useRestart';
import { useServices } from '@/hooks/useServices';
import { describeOpenFailure } from '@/lib/backup/open-failure';
import { setNotebookAside, shareDatabase } from '@/services/notebook/recovery';

import { JobDialog } from './JobDialog';
import { useJob } from './useJob';
import { useRestore } from './useRestore';

/** Takes the place of the whole app when the notebook will not open. */
export function RecoveryScreen({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const services = useServices();
  const confirm = useConfirm();
  const restart = useRestart();
  const job = useJob();
  const restore = useRestore(job);
  const [retry] = useAction(restart);
  const [share] = useAction(() => shareDatabase(services));

  const [startOver] = useAction(async () => {
    const isSure = await confirm({
      title: t('backup.recovery.startOverTitle'),
      message: t('backup.recovery.startOverMessage'),
      confirmLabel: t('backup.recovery.startOver'),
      destructive: true,
    });
    if (isSure) await restart(setNotebookAside);
  });

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.column}>
          <EmptyState
            icon="warning"
            title={t('backup.recovery.title')}
            message={t('backup.recovery.message')}
          >
            <Button variant="primary" icon="retry" label={t('common.retry')} onPress={retry} />
          </EmptyState>
          <Banner
            icon="info"
            tone="error"
            message={errorText({ problem: describeOpenFailure(error) })}
          />
          <SettingsCard>
            <ListRow
              icon="share"
              label={t('backup.recovery.share')}
              detail={t('backup.recovery.shareHint')}
              onPress={share}
            />
            <ListRow
              icon="restore"
              label={t('backup.restore.action')}
              detail={t('backup.recovery.restoreHint')}
              onPress={restore}
            />
            <ListRow
              icon="add"
              label={t('backup.recovery.startOver')}
              detail={t('backup.recovery.startOverHint')}
              onPress={startOver}
            />
          </SettingsCard>
        </View>
      </ScrollView>
      <JobDialog job={job} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: size.dialog + 2 * space.lg, gap: space.md },
});
