import { useEffect, useEffectEvent } from 'react';

import { openedFromOutside } from '@/store/launch-slice';

import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

export function useReminderTaps(onTap: () => void): void {
  const { notifier } = useServices();
  const dispatch = useAppDispatch();
  const handleTap = useEffectEvent(() => {
    dispatch(openedFromOutside());
    onTap();
  });
  useEffect(() => notifier.onTap(() => handleTap()), [notifier]);
}
