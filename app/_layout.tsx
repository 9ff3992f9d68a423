import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { BackgroundWork } from '@/components/app/BackgroundWork';
import { colors } from '@/constants/theme';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export default function RootLayout() {
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="share" options={{ animation: 'none', gestureEnabled: false }} />
      </Stack>
      <BackgroundWork />
    </ThemeProvider>
  );
}
