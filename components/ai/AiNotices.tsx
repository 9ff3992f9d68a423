import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { colors, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useErrorText } from '@/hooks/useErrorText';

/** Marks a question's text or explanation that the AI wrote and the learner has not edited. */
export function AiTextBadge() {
  const { t } = useTranslation();
  return <Badge icon="sparkles" label={t('ai.badge')} style={styles.badge} />;
}

/** Says whose words follow. */
export function AiLabel({ createdAt }: { createdAt: number }) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <View style={styles.label}>
      <Icon name="sparkles" size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={styles.labelText}>
        {t('ai.label', { date: dates.format(createdAt) })}
      </AppText>
    </View>
  );
}

export function AiWaiting({ message, onCancel }: { message: string; onCancel(): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.waiting}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.text} />
      <AppText role="status" color="textSecondary" centered>
        {message}
      </AppText>
      <Button pill label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

export function AiFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const [heading = '', advice] = useErrorText()(error).split('\n');
  return (
    <View role="alert" style={styles.failure}>
      <EmptyState icon="warning" title={heading} message={advice}>
        <Button variant="primary" pill icon="retry" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  labelText: { flex: 1 },
  waiting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  failure: { flexGrow: 1 },
});
