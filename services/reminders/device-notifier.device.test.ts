import {
  notifications,
  PERMISSIONS,
  resetNotifications,
  tapNotification,
} from '@/dev/native/notifications';

import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { showLanguage } from '@/i18n/setup';

import { deviceNotifier } from './device-notifier';

const march = (day, hour = 8) => new Date(2027, 2, day, hour).getTime();

beforeEach(() => {
  resetNotifications();
  showLanguage('en');
});

test('each reminder is a one-off for its instant, and a day holds only one', async () => {
  await deviceNotifier.schedule(march(11), 1, 'due');
  await deviceNotifier.schedule(march(12, 7), 9, 'due');
  await deviceNotifier.schedule(march(12), 12, 'due');
  showLanguage('ko');
  await deviceNotifier.schedule(march(13), 3, 'finalPass');

  const trigger = (day) => ({ type: 'date', timestamp: march(day), channelId: 'reminders' });
  expect([...notifications.pending.values()]).toMatchObject([
    { content: { body: '1 question ready for review' }, trigger: trigger(11) },
    { content: { body: '12 questions ready for review' }, trigger: trigger(12) },
    { content: { title: '마무리 복습', body: '복습할 문제가 3개 있어요' }, trigger: trigger(13) },
  ]);
  await deviceNotifier.cancelAll();
  expect(notifications.pending.size).toBe(0);
});

test('permission is askable until the prompt, which reading it never shows', async () => {
  expect(await deviceNotifier.permission()).toBe('askable');
  expect(notifications.prompts).toBe(0);
  resetNotifications();
  await deviceNotifier.requestPermission();
  expect(await deviceNotifier.permission()).toBe('granted');
  notifications.permission = PERMISSIONS.blocked;
  expect(await deviceNotifier.permission()).toBe('denied');
});

test('a channel that is switched off counts as denied on Android', async () => {
  notifications.permission = PERMISSIONS.granted;
  notifications.channels.set('reminders', { importance: AndroidImportance.NONE });
  expect(await deviceNotifier.permission()).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
});

test('each tap is reported once, whether it launched the app or not', () => {
  const listener = jest.fn();
  tapNotification();
  const stop = deviceNotifier.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  tapNotification();
  stop();
  deviceNotifier.onTap(listener)();
  expect(listener).toHaveBeenCalledTimes(2);
});
