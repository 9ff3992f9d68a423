import { Stack } from 'expo-router';

import { ReviewScreen } from '@/components/review/ReviewScreen';

/** A stroke that starts near the edge must not swipe the screen away. */
const options = { gestureEnabled: false };

export default function ReviewRoute() {
  return (
    <>
      <Stack.Screen options={options} />
      <ReviewScreen />
    </>
  );
}
