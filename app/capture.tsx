import { Stack, useLocalSearchParams } from 'expo-router';

import { CaptureScreen } from '@/components/capture/CaptureScreen';

/** No swipe back: handles and brush strokes start near the screen's edge. */
export default function CaptureRoute() {
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <CaptureScreen resumeId={resume} />
    </>
  );
}
