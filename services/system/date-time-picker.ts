import type { ComponentType } from 'react';

import type { Day } from '@/lib/calendar/day';

export interface DateTimePickerProps {
  /** Its accessible name, and the title of the system's picker. */
  label: string;
  /** Values are `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  mode: 'date' | 'time';
  value: string | null;
  /** The earliest date that can be chosen. */
  min?: Day;
  onChange(value: string): void;
}

/** A compact field that shows its value and opens the platform's own picker. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
