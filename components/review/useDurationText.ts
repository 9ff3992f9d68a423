import { useTranslation } from 'react-i18next';

/** "45 s", "2 min 5 s", "1 h 12 min". */
export function useDurationText(): (durationMs: number) => string {
  const { t } = useTranslation();
  return (durationMs) => {
    const seconds = Math.max(1, Math.round(durationMs / 1000));
    const minutes = Math.floor(seconds / 60);
    if (minutes === 0) return t('review.duration.seconds', { seconds });
    if (minutes < 60) return t('review.duration.minutes', { minutes, seconds: seconds % 60 });
    return t('review.duration.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  };
}
