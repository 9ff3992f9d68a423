import { finalPassQueue } from '@/services/exam/final-pass';
import { saveExam } from '@/services/exam/save-exam';
import { getForest } from '@/services/forest/forest';
import { questionsWithCause } from '@/services/report/causes';
import { getReport } from '@/services/report/report';
import { questionsOnDay } from '@/services/today/day-questions';
import { getOverview } from '@/services/today/overview';

import { api, run } from './api';

const progressApi = api.injectEndpoints({
  endpoints: (build) => ({
    overview: build.query({ queryFn: run(getOverview), providesTags: ['Questions', 'Settings'] }),
    questionsOnDay: build.query({ queryFn: run(questionsOnDay), providesTags: ['Questions'] }),
    report: build.query({ queryFn: run(getReport), providesTags: ['Questions'] }),
    forest: build.query({ queryFn: run(getForest), providesTags: ['Questions'] }),
    questionsWithCause: build.query({ queryFn: run(questionsWithCause), keepUnusedDataFor: 0 }),
    finalPassQueue: build.query({ queryFn: run(finalPassQueue), keepUnusedDataFor: 0 }),
    saveExam: build.mutation({ queryFn: run(saveExam), invalidatesTags: ['Settings'] }),
  }),
});

export const {
  useOverviewQuery,
  useQuestionsOnDayQuery,
  useReportQuery,
  useForestQuery,
  useLazyQuestionsWithCauseQuery,
  useLazyFinalPassQueueQuery,
  useSaveExamMutation,
} = progressApi;
