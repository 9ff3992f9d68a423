import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';
import { HideAddButtonContext } from '@/hooks/useBottomClearance';
import { useWindowSize } from '@/hooks/useWindowSize';

import { AddButton } from './AddButton';
import { TabPill } from './TabPill';

const TAB_OPTIONS = { headerShown: false, tabBarPosition: 'top' } as const;

export function TabsFrame() {
  const { bottom, right } = useSafeAreaInsets();
  const { isNarrow } = useWindowSize();
  const [isHidden, setIsHidden] = useState(false);
  return (
    <View style={styles.frame}>
      <HideAddButtonContext value={setIsHidden}>
        <Tabs screenOptions={TAB_OPTIONS} tabBar={(props) => <TabPill {...props} />} />
      </HideAddButtonContext>
      {isNarrow && !isHidden && (
        <AddButton style={{ right: right + space.lg, bottom: bottom + space.lg }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
