import { Mutex } from 'async-mutex';
import i18next from 'i18next';

import { DAYS_AHEAD, planReminders, type Reminder } from '@/lib/reminders/plan';
import type { AppContext } from '@/services/context';
import { getSettings } from '@/services/settings/settings';
import { dailyWorkload } from '@/services/today/workload';

/** iOS refuses a time that passes while it is being scheduled. */
const MARGIN_MS = 2000;

const rebuilds = new Mutex();
/** What was last scheduled in full. Most edits change no count, and then cost no call. */
const lastGiven = new WeakMap<AppContext, string>();

async function wantedReminders(app: AppContext): Promise<Reminder[]> {
  const { notifyOn, notifyTime } = await getSettings(app);
  if (!notifyOn || (await app.notifier.permission()) !== 'granted') return [];
  const workload = await dailyWorkload(app, DAYS_AHEAD);
  return planReminders(workload, notifyTime, app.clock.now() + MARGIN_MS);
}

/** Replaces the device's reminders with those that the notebook now calls for. */
export const rebuildReminders = (app: AppContext): Promise<void> =>
  rebuilds.runExclusive(async () => {
    const { notifier } = app;
    const reminders = await wantedReminders(app);
    const summary = JSON.stringify([i18next.language, reminders]);
    if (lastGiven.get(app) === summary) return;

    lastGiven.delete(app);
    await notifier.cancelAll();
    for (const { time, count, queue } of reminders) await notifier.schedule(time, count, queue);
    lastGiven.set(app, summary);
  });
