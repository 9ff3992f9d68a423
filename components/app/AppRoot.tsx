import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { RecoveryScreen } from '@/components/backup/RecoveryScreen';
import { DialogHost } from '@/components/ui/DialogHost';
import { Toasts } from '@/components/ui/Toasts';
import { colors } from '@/constants/theme';
import { OpenAppContext } from '@/hooks/useApp';
import { useLaunch, type Launch } from '@/hooks/useLaunch';
import { RestartContext } from '@/hooks/useRestart';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/context';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

interface Props {
  services: Services;
  routes: Routes;
  overlay?: ReactNode;
}

export function AppRoot({ services, routes, overlay }: Props) {
  const [launch, restart] = useLaunch(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ServicesContext value={services}>
            <RestartContext value={restart}>
              <Toasts>
                <Screens launch={launch} routes={routes} />
                {overlay}
              </Toasts>
            </RestartContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens({ launch, routes }: { launch: Launch; routes: Routes }) {
  if (launch.status === 'opening') return null;
  if (launch.status === 'failed') {
    return (
      <DialogHost>
        <RecoveryScreen error={launch.error} />
      </DialogHost>
    );
  }
  return (
    <OpenAppContext value={launch.app}>
      <StoreProvider store={launch.store}>
        <DialogHost>
          {/* A restart must not follow the link that first opened the app. */}
          <ExpoRoot context={routes} location={launch.isRestart ? '/' : undefined} />
        </DialogHost>
      </StoreProvider>
    </OpenAppContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
