import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { colors, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useApiKey } from '@/hooks/useApiKey';
import { useConfirm } from '@/hooks/useConfirm';
import { useErrorText } from '@/hooks/useErrorText';
import { testApiKey } from '@/services/ai/ask';

import { useAiCall } from './useAiCall';
import { useTranscribeAll } from './useTranscribeAll';

export function SavedKeyCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const { removeKey } = useApiKey();
  const test = useAiCall();
  const transcribeAll = useTranscribeAll();
  const isTesting = test.status === 'pending';

  const [remove] = useAction(async () => {
    const isAgreed = await confirm({
      title: t('ai.key.removeTitle'),
      message: t('ai.key.removeMessage'),
      confirmLabel: t('ai.key.remove'),
      destructive: true,
    });
    if (isAgreed) await removeKey();
  });

  return (
    <SettingsCard title={t('ai.title')} footnote={t('ai.key.sent')}>
      <View>
        <ListRow icon="key" label={t('ai.key.saved')} detail={t('ai.key.savedDetail')}>
          {isTesting && <ActivityIndicator aria-label={t('common.loading')} color={colors.text} />}
          <Button
            pill
            label={t(isTesting ? 'common.cancel' : 'ai.key.test')}
            onPress={isTesting ? test.cancel : () => test.start(testApiKey)}
          />
        </ListRow>
        {test.status === 'done' && (
          <View role="status" style={styles.outcome}>
            <Banner icon="check" message={t('ai.key.works')} />
          </View>
        )}
        {test.status === 'failed' && (
          <View style={styles.outcome}>
            <Banner tone="error" icon="warning" message={errorText(test.error)} />
          </View>
        )}
      </View>
      {!!transcribeAll.count && (
        <ListRow
          icon="paper"
          label={t('ai.transcribe.all')}
          detail={t('ai.transcribe.lacking', { count: transcribeAll.count })}
          // The library shows its progress.
          onPress={() => transcribeAll.start().then(() => router.navigate('/library'))}
        />
      )}
      <ListRow destructive icon="trash" label={t('ai.key.remove')} onPress={remove} />
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: space.md, paddingBottom: space.md },
});
