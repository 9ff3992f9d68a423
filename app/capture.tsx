import { useLocalSearchParams } from 'expo-router';

import { CaptureScreen } from '@/components/capture/CaptureScreen';

export default function CaptureRoute() {
  const { resume } = useLocalSearchParams<{ resume?: string }>();
  return <CaptureScreen resumeId={resume} />;
}
