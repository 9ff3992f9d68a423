import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { useHeld } from '@/hooks/useHeld';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Most loads end sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

export function Loading() {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.loading}>
      {isSlow && <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />}
    </View>
  );
}

interface Props<Data> {
  query: { data?: Data; error?: unknown; refetch(): unknown };
  children(data: Data & (object | null)): ReactNode;
}

/** A query's loading and error states. Its content stays on screen while it reloads. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const data = useHeld(query.data);
  if (query.error) {
    return (
      <EmptyState icon="warning" title={t('common.loadFailed')} message={errorText(query.error)}>
        <Button label={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return data === undefined ? <Loading /> : children(data);
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});
