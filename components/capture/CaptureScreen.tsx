import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { useDiscardCaptureMutation, useInterruptedCapturesQuery } from '@/store/capture-api';

import { BusyCover } from './BusyCover';
import { CaptureFlow } from './CaptureFlow';

/** A new capture, with the offer to take up one that the app was ended in. */
export function CaptureScreen({ resumeId }: { resumeId?: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const confirmDiscard = useConfirmDiscard();
  const { data: interrupted = [], isLoading, refetch } = useInterruptedCapturesQuery();
  const [discardCapture] = useDiscardCaptureMutation();

  const [discard] = useAction(async (id: string) => {
    if (!(await confirmDiscard())) return;
    await discardCapture(id).unwrap();
    await refetch();
  });

  if (resumeId && isLoading) return <BusyCover />;
  const resumed = interrupted.find(({ draft }) => draft.id === resumeId);
  const offered = interrupted[0]?.draft.id;
  return (
    <CaptureFlow
      key={resumed?.draft.id}
      resumed={resumed}
      onDone={(saved) => (saved ? router.dismissTo('/library') : goBack())}
      notice={
        offered && (
          <Banner
            icon="restore"
            message={t('capture.unfinished')}
            action={{
              label: t('capture.continue'),
              onPress: () => router.setParams({ resume: offered }),
            }}
            onDismiss={() => discard(offered)}
          />
        )
      }
    />
  );
}
