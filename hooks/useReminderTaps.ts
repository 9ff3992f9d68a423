import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

export function useReminderTaps(onTap: () => void): void {
  const { notifier } = useServices();
  const handleTap = useEffectEvent(onTap);
  useEffect(() => notifier.onTap(() => handleTap()), [notifier]);
}
