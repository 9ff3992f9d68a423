import { router } from 'expo-router';

import type { PhotoRole } from '@/lib/questions/kinds';

export const openPhotoEditor = (id: string, role: PhotoRole, action: 'replace' | 'retouch') =>
  router.navigate(`/question/${id}/photo?role=${role}&action=${action}`);
