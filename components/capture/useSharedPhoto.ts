import { useEffect, useEffectEvent } from 'react';

import { useApp } from '@/hooks/useApp';
import { formValues } from '@/lib/capture/form';
import { acceptCrop, addPhotos } from '@/lib/capture/steps';
import { wholePhoto } from '@/lib/photos/picture';
import { latestLabels } from '@/services/capture/latest-labels';
import { importPhoto } from '@/services/photos/import-photo';

import type { DetailsForm } from './details/useDetailsForm';
import type { Capture } from './useCapture';

/** Takes a shared picture whole and goes straight to the form. */
export function useSharedPhoto(
  path: string | undefined,
  { folder, move }: Capture,
  form: DetailsForm,
  onRefused?: (error: unknown) => void,
) {
  const app = useApp();

  const open = useEffectEvent(async (shared: string) => {
    try {
      const uri = await app.files.uri(shared);
      const fileSize = (await app.files.size(shared)) ?? 0;
      const [source, labels] = await Promise.all([
        importPhoto(app, folder, { uri, fileSize }),
        latestLabels(app),
      ]);
      form.reset(formValues(labels));
      move(addPhotos([source]));
      move(acceptCrop(wholePhoto(source).corners));
    } catch (error) {
      onRefused?.(error);
    }
  });

  useEffect(() => {
    if (path) void open(path);
  }, [path]);
}
