import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useWindowSize } from '@/hooks/useWindowSize';
import { QUICK_PICKS } from '@/services/papers/picks';
import { usePapersQuery } from '@/store/papers-api';

import { LastLookDialog } from './LastLookDialog';
import { PaperRow } from './PaperRow';

const PICK_ICONS = { chronic: 'chronic', weak: 'tag' } as const;

function WaysToStart({ onLastLook }: { onLastLook(): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.ways}>
      <Button
        variant="primary"
        icon="add"
        label={t('paper.list.new')}
        onPress={() => router.navigate('/papers/new')}
      />
      <SettingsCard>
        {QUICK_PICKS.map((from) => (
          <ListRow
            key={from}
            icon={PICK_ICONS[from]}
            label={t(`paper.quick.${from}.label`)}
            detail={t(`paper.quick.${from}.detail`)}
            onPress={() => router.navigate({ pathname: '/papers/new', params: { from } })}
          />
        ))}
        <ListRow
          icon="print"
          label={t('paper.lastLook.title')}
          detail={t('paper.lastLook.detail')}
          onPress={onLastLook}
        />
      </SettingsCard>
    </View>
  );
}

export function PaperList() {
  const { t } = useTranslation();
  const { isLandscape, isNarrow } = useWindowSize();
  const paddingBottom = useBottomClearance(false);
  const query = usePapersQuery(undefined, useWhileFocused());
  const isWide = isLandscape && !isNarrow;
  const [isLastLookOpen, setIsLastLookOpen] = useState(false);
  const ways = <WaysToStart onLastLook={() => setIsLastLookOpen(true)} />;

  return (
    <Screen
      scroll="none"
      header={<ScreenHeader title={t('paper.list.title')} />}
      style={styles.columns}
    >
      {isWide && <ScrollView style={styles.side}>{ways}</ScrollView>}
      <View style={styles.list}>
        <Loaded query={query}>
          {(papers) => (
            <FlatList
              data={papers}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <PaperRow paper={item} />}
              contentContainerStyle={{ paddingBottom }}
              ListHeaderComponent={isWide ? null : ways}
              ListEmptyComponent={
                <EmptyState
                  icon="paper"
                  title={t('paper.list.empty')}
                  message={t('paper.list.about')}
                />
              }
            />
          )}
        </Loaded>
      </View>
      {isLastLookOpen && <LastLookDialog onClose={() => setIsLastLookOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.xl },
  side: { flexGrow: 0, width: '42%', maxWidth: 380 },
  list: { flex: 1 },
  ways: { gap: space.md, paddingBottom: space.xl },
});
