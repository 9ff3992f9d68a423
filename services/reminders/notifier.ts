import type { ReminderQueue } from '@/lib/reminders/plan';

/** `askable` means that the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

/** The device's local notifications. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, and resolves once it is answered. */
  requestPermission(): Promise<void>;
  /** One notification at one instant. Its text is fixed now, in the current language. */
  schedule(time: number, count: number, queue: ReminderQueue): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap on a reminder, including one that launched the app. */
  onTap(listener: () => void): () => void;
}
