import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useErrorText } from '@/hooks/useErrorText';
import { usePreference } from '@/hooks/usePreference';
import { definePreference } from '@/store/preferences-slice';
import {
  runFailureDismissed,
  selectTranscription,
  transcriptionsStopped,
} from '@/store/transcription-slice';

import { useTranscribeAll } from './useTranscribeAll';

/** How many questions lacked text when the offer was dismissed. It returns when more do. */
const declinedPreference = definePreference('transcribeAllDeclined', 0);

/** Offers to transcribe the questions that lack text, and shows how that is going. */
export function TranscribeAllBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const errorText = useErrorText();
  const { queue, ended, isWaitingForQuota, runFailure } = useAppSelector(selectTranscription);
  const { count, start } = useTranscribeAll();
  const [declined, setDeclined] = usePreference(declinedPreference);

  useEffect(() => {
    if (count !== undefined && count < declined) setDeclined(count);
  }, [count, declined, setDeclined]);

  if (queue.length > 0) {
    const total = ended + queue.length;
    const message = t('ai.transcribe.progress', { position: ended + 1, total });
    return (
      <Banner
        icon="sparkles"
        message={message}
        action={{ label: t('common.cancel'), onPress: () => dispatch(transcriptionsStopped()) }}
      >
        {/* The job under way counts as half done, so that a single one shows progress too. */}
        <ProgressBar label={message} progress={(ended + 0.5) / total} />
        {isWaitingForQuota && <Detail text={t('ai.transcribe.quotaWait')} />}
      </Banner>
    );
  }

  if (!count || (count <= declined && !runFailure)) return null;
  const lacking = t('ai.transcribe.lacking', { count });
  return (
    <Banner
      tone={runFailure ? 'error' : 'info'}
      icon={runFailure ? 'warning' : 'sparkles'}
      message={runFailure ? errorText({ problem: runFailure }) : lacking}
      action={{ label: t('ai.transcribe.all'), onPress: start }}
      onDismiss={() => {
        setDeclined(count);
        dispatch(runFailureDismissed());
      }}
    >
      <Detail text={runFailure ? lacking : t('ai.transcribe.allDetail')} />
    </Banner>
  );
}

const Detail = ({ text }: { text: string }) => (
  <AppText variant="caption" color="textSecondary">
    {text}
  </AppText>
);
