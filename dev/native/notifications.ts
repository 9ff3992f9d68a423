import { DeviceEventEmitter, Platform } from 'react-native';

import { installNativeModule } from './install';

const isAndroid = Platform.OS === 'android';

/** As each platform reports them. Android 13 gives the same answer before and after one refusal. */
export const PERMISSIONS = {
  unasked: { status: isAndroid ? 'denied' : 'undetermined', granted: false, canAskAgain: true },
  refused: { status: 'denied', granted: false, canAskAgain: isAndroid },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
  granted: { status: 'granted', granted: true, canAskAgain: true },
};

const TAP = {
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { date: 0, request: { identifier: 'reminder', content: {}, trigger: null } },
};

const freshInstall = () => ({
  permission: PERMISSIONS.unasked,
  /** How the learner answers the prompt. */
  answer: PERMISSIONS.granted,
  prompts: 0,
  channels: new Map<string, object>(),
  pending: new Map<string, { content: object; trigger: object }>(),
  lastTap: null as typeof TAP | null,
});

export const notifications = freshInstall();
export const resetNotifications = () => void Object.assign(notifications, freshInstall());

export function tapNotification(): void {
  notifications.lastTap = TAP;
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', TAP);
}

installNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => notifications.permission,
  async requestPermissionsAsync() {
    if (isAndroid && notifications.channels.size === 0) return notifications.permission;
    notifications.prompts += 1;
    return (notifications.permission = notifications.answer);
  },
});

installNativeModule('ExpoNotificationChannelManager', {
  async setNotificationChannelAsync(id: string, channel: object) {
    if (!notifications.channels.has(id)) notifications.channels.set(id, channel);
    return notifications.channels.get(id);
  },
});

installNativeModule('ExpoNotificationChannelGroupManager', {});

installNativeModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(id: string, content: object, trigger: object) {
    notifications.pending.set(id, { content, trigger });
    return id;
  },
  cancelAllScheduledNotificationsAsync: async () => notifications.pending.clear(),
});

installNativeModule('ExpoNotificationsEmitter', {
  addListener: () => undefined,
  removeListeners: () => undefined,
  getLastNotificationResponse: () => notifications.lastTap,
  clearLastNotificationResponse: () => void (notifications.lastTap = null),
});

// The Jest preset poses as Expo Go, in which expo-notifications refuses to load on Android.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
