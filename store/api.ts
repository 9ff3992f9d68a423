import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
  type QueryReturnValue,
} from '@reduxjs/toolkit/query/react';

import type { Problem } from '@/lib/errors/app-error';
import { describeError } from '@/lib/errors/describe-error';
import type { AppContext } from '@/services/context';

interface Failure {
  problem: Problem;
}

/** Each topic injects its own endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  // `Questions` covers all that follows from them: tags, sessions, the schedule and the forest.
  tagTypes: ['Questions', 'Papers', 'AiResults', 'Settings'],
  endpoints: () => ({}),
});

type QueryFn<Data, Arg> = (
  arg: Arg,
  api: BaseQueryApi,
) => Promise<QueryReturnValue<Data, Failure, undefined>>;

/** Turns a service function into an endpoint's `queryFn`. */
export const run =
  <Data, Arg = void>(
    service: (app: AppContext, arg: Arg, signal: AbortSignal) => Promise<Data>,
  ): QueryFn<NoInfer<Data>, NoInfer<Arg>> =>
  async (arg, { extra, signal }) => {
    try {
      // RTK Query takes `undefined` for "no result".
      return { data: ((await service(extra as AppContext, arg, signal)) ?? null) as Data };
    } catch (error) {
      return { error: { problem: describeError(error) } };
    }
  };
