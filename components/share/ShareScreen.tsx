import { Redirect } from 'expo-router';
import { useState } from 'react';

import { CaptureFlow } from '@/components/capture/CaptureFlow';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFinishShare } from '@/hooks/useShares';
import { selectShare } from '@/store/shares-slice';

import { UnusableShare } from './UnusableShare';

export function ShareScreen({ id }: { id: string }) {
  const share = useAppSelector((state) => selectShare(state, id));
  const finish = useFinishShare(share?.photo ?? null);
  const [error, setError] = useState<unknown>(share?.error);

  if (!share) return <Redirect href="/" />;
  if (!share.photo || error) return <UnusableShare error={error} onClose={() => finish(false)} />;
  return <CaptureFlow sharedPhoto={share.photo} onSharedPhotoError={setError} onDone={finish} />;
}
