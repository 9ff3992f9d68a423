import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { clearSharedPhotos } from '@/services/sharing/shared-photos';
import { openedFromOutside } from '@/store/launch-slice';
import { receiveShare } from '@/store/shares-slice';

import { useAppDispatch } from './useAppStore';
import { useGoBack } from './useGoBack';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** A copy that cannot be removed now goes at the next launch. */
const leaveForLater = () => undefined;

export function useIncomingShares(onShare: (id: string) => void): void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const handleShare = useEffectEvent(onShare);
  useEffect(() => {
    const cleared = clearSharedPhotos(services).catch(leaveForLater);
    return services.shares.subscribe(async (files) => {
      dispatch(openedFromOutside());
      await cleared;
      handleShare(await dispatch(receiveShare(files)));
    });
  }, [dispatch, services]);
}

/** Uncovers whatever the share interrupted, and hands control back to the sender. */
export function useFinishShare(photo: string | null): (saved: boolean) => void {
  const { t } = useTranslation();
  const { files, shares } = useServices();
  const toast = useToast();
  const goBack = useGoBack();
  return (saved) => {
    goBack();
    if (photo) files.remove(photo).catch(leaveForLater);
    if (!shares.returnToSender() && saved) toast.show(t('share.savedGoBack'));
  };
}
