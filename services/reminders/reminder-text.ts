import { t } from 'i18next';

import type { ReminderQueue } from '@/lib/reminders/plan';

export const reminderText = (count: number, queue: ReminderQueue) => ({
  title: t(`reminders.notification.${queue}`),
  body: t('reminders.notification.ready', { count }),
});
