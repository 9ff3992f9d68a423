import type { Day } from '@/lib/calendar/day';

import { useAppSelector } from './useAppStore';

export const useToday = (): Day => useAppSelector((state) => state.day);
