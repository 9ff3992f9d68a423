import { router } from 'expo-router';

import { useIncomingShares } from '@/hooks/useShares';

/** A share opens on top of whatever is under way, which is still there afterwards. */
export function ShareListener() {
  useIncomingShares((id) => router.push({ pathname: '/share', params: { id } }));
  return null;
}
