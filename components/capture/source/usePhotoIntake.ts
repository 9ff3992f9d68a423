import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/useErrorText';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { addPhotos } from '@/lib/capture/steps';
import { importPhotos, type IncomingPhoto } from '@/services/photos/import-photo';

import type { Capture } from '@/components/capture/useCapture';

/** Brings photos into a capture, and holds the reason when none could be opened. */
export function usePhotoIntake({ folder, move }: Capture) {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const errorText = useErrorText();
  const [isOpening, setIsOpening] = useState(false);
  const [refusal, setRefusal] = useState('');

  async function takeIn(incoming: Promise<IncomingPhoto[]>) {
    setRefusal('');
    try {
      const photos = await incoming;
      setIsOpening(true);
      const { sources, refusals } = await importPhotos(services, folder, photos);
      if (refusals.length > 0) {
        toast.show(t('capture.leftOut', { count: refusals.length, cause: errorText(refusals[0]) }));
      }
      move(addPhotos(sources));
    } catch (error) {
      setRefusal(errorText(error));
    } finally {
      setIsOpening(false);
    }
  }

  return { takeIn, isOpening, refusal };
}
