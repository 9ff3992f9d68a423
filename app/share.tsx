import { useLocalSearchParams } from 'expo-router';

import { ShareScreen } from '@/components/share/ShareScreen';

export default function ShareRoute() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <ShareScreen id={id} />;
}
