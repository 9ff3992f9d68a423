import { router } from 'expo-router';

import type { ReviewSource } from '@/services/review/stored-queue';
import { useStartReviewMutation } from '@/store/review-api';

import { useAction } from './useAction';

/** Queues the questions and opens the review. Extra presses are ignored, and a failure is shown. */
export function useStartReview(): (source: ReviewSource) => Promise<void> {
  const [startReview] = useStartReviewMutation();
  const [start] = useAction(async (source: ReviewSource) => {
    await startReview(source).unwrap();
    router.navigate('/review');
  });
  return start;
}
