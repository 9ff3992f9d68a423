import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, size, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

import { AddButton } from './AddButton';

const TABS = ['index', 'library', 'report', 'forest', 'settings'] as const;
/** The narrowest window that holds the five labels at the usual text size. */
const LABELS_WIDTH = 320;

export function TabPill({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { width, isPhone, isNarrow, gutter } = useWindowSize();
  const current = state.routes[state.index]?.name;
  const mostTextScale = Math.min(1.4, Math.max(1, width / LABELS_WIDTH));
  const margin = isPhone ? space.md : 20;

  return (
    <View style={[styles.bar, { marginTop: insets.top + margin, marginBottom: margin }]}>
      <View role="tablist" style={[styles.pill, isNarrow ? styles.narrow : styles.wide]}>
        {TABS.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <View style={styles.divider} />}
            <TouchableRow
              role="tab"
              aria-selected={name === current}
              label={t(`common.tabs.${name}`)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`common.tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !isNarrow && styles.even]}
            >
              <AppText
                variant={isNarrow ? 'caption' : 'small'}
                color={name === current ? 'accent' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={mostTextScale}
                style={name === current ? styles.current : styles.other}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </TouchableRow>
          </Fragment>
        ))}
      </View>
      {!isNarrow && <AddButton style={{ right: insets.right + gutter }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.page, alignSelf: 'center', justifyContent: 'center' },
  pill: {
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  narrow: { marginHorizontal: space.lg },
  wide: { width: '70%', alignSelf: 'center' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  even: { flexBasis: 0 },
  divider: { width: 1, marginVertical: space.md, backgroundColor: colors.border },
  current: { fontWeight: '800' },
  other: { fontWeight: '500' },
});
