import { useEffect } from 'react';

import { shiftDay, startOf } from '@/lib/calendar/day';
import { today } from '@/services/context';
import { checkDay } from '@/store/day-slice';

import { useAppDispatch } from './useAppStore';
import { useForeground } from './useForeground';
import { useServices } from './useServices';

/** The clock or the time zone can change while the app is open, so midnight can move. */
const LONGEST_WAIT_MS = 60_000;

/** Moves the app on to the new day at midnight, and on coming to the foreground. */
export function useDayTurnover(): void {
  const services = useServices();
  const dispatch = useAppDispatch();

  useForeground(() => dispatch(checkDay()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function check() {
      dispatch(checkDay());
      const untilMidnight = startOf(shiftDay(today(services), 1)).getTime() - services.clock.now();
      timer = setTimeout(check, Math.min(untilMidnight, LONGEST_WAIT_MS));
    }
    check();
    return () => clearTimeout(timer);
  }, [dispatch, services]);
}
