import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { Sitting } from '@/services/review/sitting';
import { api } from '@/store/api';
import { useEndReviewMutation } from '@/store/review-api';

/**
 * Opens the stored review, in the shape of a query, and ends it when the learner leaves. It holds
 * ink that changes with every stroke, so it stays outside the store.
 */
export function useSitting() {
  const app = useApp();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showError } = useToast();
  const [endReview] = useEndReviewMutation();
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<{ data?: Sitting; error?: unknown }>({});

  useEffect(() => {
    Sitting.resume(app, {
      onNotebookChange: () => dispatch(api.util.invalidateTags(['Questions'])),
      onError: showError,
    }).then(
      (data) => setOutcome({ data }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [app, dispatch, showError, tries]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => void endReview()),
    [navigation, endReview],
  );

  return { ...outcome, refetch: () => setTries(tries + 1) };
}
