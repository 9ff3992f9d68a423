import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { Panel, usePanelPadding } from '@/components/ui/Panel';
import { colors, radius, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useScopeColor } from '@/hooks/useScopeColor';
import { useStartReview } from '@/hooks/useStartReview';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Overview } from '@/services/today/overview';

import { DueCount } from './DueCount';
import { Previews } from './Previews';

/** What is due and the way in, or what comes next once nothing is. */
export function QueuePanel({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const dates = useDates();
  const colorOf = useScopeColor();
  const startReview = useStartReview();
  const { isNarrow } = useWindowSize();
  const padding = usePanelPadding();
  const [chosen, setChosen] = useState<string>();

  const { queue, upcoming, nextDue } = overview;
  const scopes = [...new Set(queue.map((card) => card.scope))];
  const inScope = (name?: string) => queue.filter((card) => (name ?? card.scope) === card.scope);
  // A finished scope gives way to the whole queue.
  if (chosen !== undefined && (scopes.length < 2 || !scopes.includes(chosen))) setChosen(undefined);
  const shown = queue.length > 0 ? inScope(chosen) : upcoming;
  const nameOf = (scope?: string) =>
    scope === undefined ? t('today.allScopes') : scope || t('common.noScope');

  return (
    <Panel style={shown.length > 0 && styles.growing}>
      <View style={[styles.head, !isNarrow && styles.headInRow]}>
        <DueCount overview={overview} />
        {queue.length > 0 ? (
          <Button
            variant="primary"
            icon="play"
            label={t('today.startReview')}
            onPress={() => startReview({ kind: 'due', scope: chosen })}
            style={styles.start}
          />
        ) : (
          <View style={styles.caughtUp}>
            <Icon name="check" color="correct" />
            <AppText variant="strong" color="correct">
              {t('today.caughtUp')}
            </AppText>
          </View>
        )}
      </View>
      {scopes.length > 1 && (
        <ChipRow scroll bleed={padding}>
          {[undefined, ...scopes].map((scope) => (
            <Chip
              key={JSON.stringify([scope])}
              role="radio"
              label={`${nameOf(scope)} · ${inScope(scope).length}`}
              text={nameOf(scope)}
              count={inScope(scope).length}
              dotColor={scope && colorOf(scope)}
              selected={scope === chosen}
              onPress={() => setChosen(scope)}
            />
          ))}
        </ChipRow>
      )}
      {queue.length === 0 && nextDue ? (
        <AppText variant="action" color="textSecondary" role="heading" style={styles.coming}>
          {t('today.comingOn', { date: dates.format(nextDue, 'fullDay') })}
          {' · '}
          {t('common.questions', { count: upcoming.length })}
        </AppText>
      ) : null}
      <Previews cards={shown} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  head: { gap: space.lg },
  headInRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  start: { minHeight: 56, paddingHorizontal: space.xxl },
  caughtUp: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.correctSoft,
  },
  coming: { marginTop: space.sm },
});
