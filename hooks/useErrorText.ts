import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/errors/describe-error';

export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const { key, values } = describeError(error);
      return t(key, { ...values });
    },
    [t],
  );
}
