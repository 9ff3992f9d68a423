import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import { useReminderUpkeep } from '@/hooks/useReminderUpkeep';
import { useToast } from '@/hooks/useToast';
import { promptForPermission } from '@/store/reminders-api';

function openToday() {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Leaving capture is the first calm moment with a question saved: not a launch, nor a share. */
function usePromptAfterCapture() {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const pathname = usePathname();
  const previous = useRef(pathname);
  useEffect(() => {
    if (previous.current === '/capture' && !['/capture', '/share'].includes(pathname)) {
      dispatch(promptForPermission()).catch(showError);
    }
    previous.current = pathname;
  }, [dispatch, pathname, showError]);
}

export function ReminderSync() {
  useReminderUpkeep();
  useReminderTaps(openToday);
  usePromptAfterCapture();
  return null;
}
