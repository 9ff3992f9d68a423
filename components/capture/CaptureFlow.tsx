import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';
import { hasUnsavedPhotos } from '@/lib/capture/draft';
import { forgetCapture, type KeptCapture } from '@/services/capture/drafts';

import { NewQuestionSheet } from './details/NewQuestionSheet';
import { useDetailsForm } from './details/useDetailsForm';
import { BusyCover } from './BusyCover';
import { PhotoSteps } from './PhotoSteps';
import { useCapture } from './useCapture';
import { useExit } from './useExit';
import { useKeptOnDisk } from './useKeptOnDisk';
import { useSharedPhoto } from './useSharedPhoto';

interface Props {
  /** The path of a picture from another app. The capture then opens on the form. */
  sharedPhoto?: string;
  onSharedPhotoError?(error: unknown): void;
  resumed?: KeptCapture;
  /** Shown over the camera until there is a photo. */
  notice?: ReactNode;
  onDone(saved: boolean): void;
}

/** From a photo, or none, to one or more saved questions. */
export function CaptureFlow({ sharedPhoto, onSharedPhotoError, resumed, notice, onDone }: Props) {
  const services = useServices();
  const capture = useCapture(resumed?.draft);
  const { draft } = capture;
  const form = useDetailsForm(resumed?.details);
  const { isDirty } = form.formState;
  const isResumedQuestion = draft.questionId === resumed?.draft.questionId;

  const exit = useExit(
    () => isDirty || isResumedQuestion || hasUnsavedPhotos(draft),
    (saved) => {
      // A share leaves the app at once, and must not be offered as unfinished afterwards.
      forgetCapture(services, draft.id).catch(() => {});
      onDone(saved || draft.savedCount > 0);
    },
  );
  useSharedPhoto(sharedPhoto, capture, form, onSharedPhotoError);
  useKeptOnDisk(draft, form, exit.isUnsaved);

  if (sharedPhoto && draft.sources.length === 0) return <BusyCover />;
  return (
    <PhotoSteps capture={capture} purpose="new" notice={notice} onCancel={exit.cancel}>
      <NewQuestionSheet
        key={draft.questionId}
        capture={capture}
        form={form}
        onFinished={exit.finish}
        onCancel={exit.cancel}
      />
    </PhotoSteps>
  );
}
