import type { Reminder } from '@/lib/reminders/plan';
import type { NotificationPermission, Notifier } from '@/services/reminders/notifier';

export interface FakeNotifier extends Notifier {
  /** What a device would be holding. */
  scheduled: Reminder[];
  /** Set it to imitate a change in the system's settings. */
  status: NotificationPermission;
  /** What the status becomes when the prompt is answered. */
  answer: NotificationPermission;
  prompts: number;
  /** Imitates a tap on a reminder. */
  tap(): void;
}

export function createFakeNotifier(status: NotificationPermission = 'askable'): FakeNotifier {
  const listeners = new Set<() => void>();
  const notifier: FakeNotifier = {
    scheduled: [],
    status,
    answer: 'granted',
    prompts: 0,
    tap: () => listeners.forEach((listener) => listener()),

    permission: async () => notifier.status,
    async requestPermission() {
      if (notifier.status !== 'askable') return;
      notifier.prompts += 1;
      notifier.status = notifier.answer;
    },
    schedule: async (time, count, queue) => void notifier.scheduled.push({ time, count, queue }),
    cancelAll: async () => void (notifier.scheduled = []),
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return notifier;
}
