import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LastLookButton } from '@/components/paper/LastLookButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { MainAction } from '@/components/ui/MainAction';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useHeld } from '@/hooks/useHeld';
import { useScopeColor } from '@/hooks/useScopeColor';
import { useStartReview } from '@/hooks/useStartReview';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useWindowSize } from '@/hooks/useWindowSize';
import { CHRONIC_LIST } from '@/lib/questions/filter';
import { useCardPageQuery } from '@/store/questions-api';

import { ChronicRow } from './ChronicRow';

const PAGE = 60;
const TWO_COLUMNS_FROM = 980;

export function ChronicScreen() {
  const { t } = useTranslation();
  const colorOf = useScopeColor();
  const startReview = useStartReview();
  const paddingBottom = useBottomClearance(false);
  const columns = useWindowSize().width >= TWO_COLUMNS_FROM ? 2 : 1;
  const [limit, setLimit] = useState(PAGE);
  const query = useCardPageQuery({ ...CHRONIC_LIST, offset: 0, limit }, useWhileFocused());
  const count = useHeld(query.data?.total);

  const reviewAll = {
    icon: 'play',
    label: t('report.chronic.reviewAll'),
    onPress: () => startReview({ kind: 'matching', ...CHRONIC_LIST }),
  } as const;
  const header = (
    <ScreenHeader
      title={t('today.chronic')}
      subtitle={count ? t('common.questions', { count }) : undefined}
    >
      {count ? <MainAction place="header" {...reviewAll} /> : null}
    </ScreenHeader>
  );
  const intro = (
    <View style={styles.intro}>
      <AppText variant="small" color="textSecondary" style={styles.rule}>
        {t('report.chronic.rule')}
      </AppText>
      <Button
        pill
        icon="paper"
        label={t('paper.list.new')}
        onPress={() => router.navigate('/papers/new?from=chronic')}
      />
      <LastLookButton pill />
    </View>
  );

  return (
    <Screen
      header={header}
      scroll="none"
      footer={count ? <MainAction place="footer" {...reviewAll} /> : null}
    >
      <Loaded query={query}>
        {({ cards, total }) =>
          total === 0 ? (
            <EmptyState
              icon="chronic"
              title={t('report.chronic.empty')}
              message={t('report.chronic.rule')}
            />
          ) : (
            <FlatList
              style={styles.list}
              key={columns}
              data={cards}
              numColumns={columns}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <View style={{ width: `${100 / columns}%` }}>
                  <ChronicRow card={item} color={colorOf(item.scope)} />
                </View>
              )}
              ListHeaderComponent={intro}
              onEndReached={() => cards.length < total && setLimit(cards.length * 2)}
              onEndReachedThreshold={1}
              contentContainerStyle={{ paddingBottom }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -6 },
  intro: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 6,
    paddingBottom: space.md,
  },
  rule: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
