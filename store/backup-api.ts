import type { Day } from '@/lib/calendar/day';
import { spaceUsed, unsavedSince } from '@/services/backup/status';

import { api, run } from './api';
import { definePreference } from './preferences-slice';

export const nudgeDismissedPreference = definePreference<Day | null>(
  'backupNudgeDismissedOn',
  null,
);

export const { useSpaceUsedQuery, useUnsavedSinceQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    spaceUsed: build.query({ queryFn: run(spaceUsed), providesTags: ['Questions'] }),
    unsavedSince: build.query({
      queryFn: run(unsavedSince),
      providesTags: ['Questions', 'Settings'],
    }),
  }),
});
