/** @jest-environment ./dev/testing/time-zone-environment.js */
import { startOf } from '@/lib/calendar/day';

import { formatDate } from './dates';

afterEach(() => setTimeZone());

test('dates and times follow a move to another time zone', () => {
  const shown = () => [
    formatDate(startOf('2027-03-10'), 'day', 'en'),
    formatDate(Date.UTC(2027, 2, 10, 20, 30), 'day', 'en'),
    formatDate(Date.UTC(2027, 2, 10, 20, 30), 'time', 'en').replace(/\s/, ' '),
  ];
  setTimeZone('Europe/Berlin');
  expect(shown()).toEqual(['Mar 10', 'Mar 10', '9:30 PM']);
  setTimeZone('Asia/Seoul');
  expect(shown()).toEqual(['Mar 10', 'Mar 11', '5:30 AM']);
});
