import { createElement } from 'react';

import type { DateTimePicker } from '@/services/system/date-time-picker';

/** A test picks a value with `fireEvent(screen.getByLabelText(label), 'change', value)`. */
export const FakeDateTimePicker: DateTimePicker = ({ label, ...props }) =>
  createElement('DateTimePicker', { 'aria-label': label, ...props });
