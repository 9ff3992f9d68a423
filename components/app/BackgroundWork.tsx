import { BackgroundTranscription } from '@/components/ai/BackgroundTranscription';
import { Housekeeping } from '@/components/backup/Housekeeping';
import { CaptureResume } from '@/components/capture/CaptureResume';
import { ReminderSync } from '@/components/reminders/ReminderSync';
import { ReviewResume } from '@/components/review/ReviewResume';
import { ShareListener } from '@/components/share/ShareListener';
import { useDayTurnover } from '@/hooks/useDayTurnover';
import { useLanguageChoice } from '@/hooks/useLanguageChoice';

/** What goes on whichever screen is open. */
export function BackgroundWork() {
  useDayTurnover();
  useLanguageChoice();
  return (
    <>
      <ReviewResume />
      <CaptureResume />
      <ShareListener />
      <ReminderSync />
      <BackgroundTranscription />
      <Housekeeping />
    </>
  );
}
