import { shiftDay, type Day } from '@/lib/calendar/day';
import { planFinalPass } from '@/lib/exam/final-pass';
import { examPhase } from '@/lib/exam/plan';
import { forecastQueue } from '@/lib/schedule/daily-cap';
import { today, type AppContext } from '@/services/context';
import { readCoverage } from '@/services/exam/final-pass';
import { readQueueOutlook } from '@/services/sessions/due-queue';
import { readSettings } from '@/services/settings/settings';

export interface Workload {
  day: Day;
  due: number;
  finalPass: number;
}

/** What Today would show on each of the next days, today first, if nothing were done until then. */
export const dailyWorkload = (app: AppContext, days: number): Promise<Workload[]> =>
  app.notebook.read(async (db) => {
    const first = today(app);
    const range = Array.from({ length: days }, (_, ahead) => shiftDay(first, ahead));
    const outlookNow = await readQueueOutlook(db, first);
    const { examDay } = await readSettings(db);
    const stretch = examDay ? range.filter((day) => examPhase(day, examDay) === 'stretch') : [];
    const coverage = examDay && stretch.length > 0 && (await readCoverage(db, first, examDay));

    return range.map((day) => {
      const outlook = day === first ? outlookNow : { ...outlookNow, today: day, capUsed: 0 };
      const due = forecastQueue(outlook, 1)[0]?.count ?? 0;
      if (!coverage || !stretch.includes(day)) return { day, due, finalPass: 0 };
      const seenToday = day === first ? coverage.seenToday : [];
      const pass = planFinalPass(outlook, examDay, { ...coverage, seenToday });
      return { day, due, finalPass: pass.today };
    });
  });
