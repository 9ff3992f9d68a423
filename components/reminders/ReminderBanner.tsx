import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useHeld } from '@/hooks/useHeld';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';
import { usePreference } from '@/hooks/usePreference';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import {
  hasRefusedPreference,
  promptForPermission,
  useMissingPermissionQuery,
} from '@/store/reminders-api';

/** Shows while reminders are switched on but the system would not deliver them. */
export function ReminderBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const missing = useHeld(useMissingPermissionQuery(undefined, useWhileFocused()).data);
  const [hasRefused] = usePreference(hasRefusedPreference);
  const [prompt] = useAction(() => dispatch(promptForPermission()));
  const openSettings = useOpenSystemSettings();
  if (!missing) return null;

  return missing === 'askable' && !hasRefused ? (
    <Banner
      icon="bell"
      message={t('reminders.permission.askable')}
      action={{ label: t('reminders.allow'), onPress: prompt }}
    />
  ) : (
    <Banner
      icon="bellOff"
      message={t('reminders.permission.denied')}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
