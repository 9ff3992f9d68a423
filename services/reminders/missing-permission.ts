import type { AppContext } from '@/services/context';
import { questions } from '@/services/database/schema/questions';
import { getSettings } from '@/services/settings/settings';

/** Null while reminders have their permission, or have no use for it yet. */
export async function missingPermission(app: AppContext): Promise<'askable' | 'denied' | null> {
  const permission = await app.notifier.permission();
  if (permission === 'granted' || !(await getSettings(app)).notifyOn) return null;
  if (permission === 'denied') return permission;
  const anyQuestion = await app.notebook.read((db) =>
    db.select({ id: questions.id }).from(questions).limit(1).get(),
  );
  return anyQuestion ? permission : null;
}
