import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '@/lib/errors/app-error';
import { PHOTO_LIMITS } from '@/lib/photos/limits';
import type { IncomingPhoto } from '@/services/photos/import-photo';

/** Opens the system's photo picker, which needs no permission. Empty when it is cancelled. */
export async function pickFromGallery(several: boolean): Promise<IncomingPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    ...(several && {
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: PHOTO_LIMITS.photosAtOnce,
    }),
  }).catch(() => {
    throw new AppError('capture.errors.gallery');
  });
  return assets ?? [];
}

/** What was picked while Android had ended the app behind its picker. It is handed over once. */
export async function takePendingPicks(): Promise<IncomingPhoto[]> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}
