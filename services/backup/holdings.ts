import type { Db } from '@/services/database/database';
import { papers } from '@/services/database/schema/papers';
import { photos, questions } from '@/services/database/schema/questions';
import { sessions } from '@/services/database/schema/sessions';

/** What a notebook holds, in the learner's terms. */
export interface Holdings {
  questions: number;
  reviews: number;
  photos: number;
  papers: number;
}

export const countHoldings = async (db: Db): Promise<Holdings> => ({
  questions: await db.$count(questions),
  reviews: await db.$count(sessions),
  photos: await db.$count(photos),
  papers: await db.$count(papers),
});
