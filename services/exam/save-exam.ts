import { AppError } from '@/lib/errors/app-error';
import { checkedExamName } from '@/lib/exam/plan';
import { today, type AppContext } from '@/services/context';
import { updateSettings, type Settings } from '@/services/settings/settings';

export type ExamChanges = Partial<Pick<Settings, 'examName' | 'examDay'>>;

export async function saveExam(app: AppContext, changes: ExamChanges): Promise<void> {
  const { examName, examDay } = changes;
  if (examDay && examDay < today(app)) throw new AppError('exam.errors.date');
  await updateSettings(
    app,
    examName ? { ...changes, examName: checkedExamName(examName) } : changes,
  );
}
