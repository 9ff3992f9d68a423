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

interface QueryState {
  data?: unknown;
  error?: unknown;
  refetch(): unknown;
}

type DataOf<Query extends QueryState> = Exclude<Query['data'], undefined>;

interface Props<Query extends QueryState> {
  query: Query;
  children(data: DataOf<Query>): ReactNode;
}

/** A query's loading and error states. Its content stays on screen while it reloads. */
export function Loaded<Query extends QueryState>({ query, children }: Props<Query>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const data = useHeld(query.data as DataOf<Query> | undefined);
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
