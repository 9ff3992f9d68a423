import { gradePaper, undoGrading } from '@/services/papers/grading';
import { deletePaper, getPaper, listPapers, savePaper } from '@/services/papers/papers';
import { lastLookQuestions, pickedQuestions, quickPick } from '@/services/papers/picks';

import { api, run } from './api';

const changesPapers = { invalidatesTags: ['Papers'] } as const;
const changesSchedule = { invalidatesTags: ['Papers', 'Questions'] } as const;
/** These hold whole texts, or seed a draft, so none is kept for later. */
const readsAfresh = { keepUnusedDataFor: 0, providesTags: ['Questions'] } as const;

const papersApi = api.injectEndpoints({
  endpoints: (build) => ({
    papers: build.query({ queryFn: run(listPapers), providesTags: ['Papers'] }),
    paper: build.query({
      queryFn: run(getPaper),
      ...readsAfresh,
      providesTags: ['Papers', 'Questions'],
    }),
    quickPick: build.query({ queryFn: run(quickPick), ...readsAfresh }),
    pickedQuestions: build.query({ queryFn: run(pickedQuestions), ...readsAfresh }),
    lastLookQuestions: build.query({ queryFn: run(lastLookQuestions), ...readsAfresh }),
    savePaper: build.mutation({ queryFn: run(savePaper), ...changesPapers }),
    deletePaper: build.mutation({ queryFn: run(deletePaper), ...changesPapers }),
    gradePaper: build.mutation({ queryFn: run(gradePaper), ...changesSchedule }),
    undoGrading: build.mutation({ queryFn: run(undoGrading), ...changesSchedule }),
  }),
});

export const {
  usePapersQuery,
  usePaperQuery,
  useQuickPickQuery,
  usePickedQuestionsQuery,
  useLastLookQuestionsQuery,
  useSavePaperMutation,
  useDeletePaperMutation,
  useGradePaperMutation,
  useUndoGradingMutation,
} = papersApi;
