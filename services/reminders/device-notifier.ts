import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { dayOf } from '@/lib/calendar/day';

import type { Notifier } from './notifier';
import { reminderText } from './reminder-text';

const CHANNEL = 'reminders';

/** Android shows no prompt until a channel exists. Setting it again keeps the learner's choices. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('reminders.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceNotifier: Notifier = {
  async permission() {
    const channel = await ensureChannel();
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
    // `status` is no use here: Android 13 says "denied" before it has ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async schedule(time, count, queue) {
    await Notifications.scheduleNotificationAsync({
      // A second request under one identifier replaces the first, so a day never gets two.
      identifier: `reminder-${dayOf(time)}`,
      content: { ...reminderText(count, queue), sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL,
      },
    });
  },

  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  onTap(listener) {
    function report() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) report();
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
