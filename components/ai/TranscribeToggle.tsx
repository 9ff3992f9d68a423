import { useTranslation } from 'react-i18next';

import { SettingsCard } from '@/components/ui/SettingsCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHasApiKey } from '@/hooks/useApiKey';

interface Props {
  value: boolean;
  onChange(value: boolean): void;
}

/** Absent without a key. */
export function TranscribeToggle(props: Props) {
  const { t } = useTranslation();
  if (!useHasApiKey()) return null;
  return (
    <SettingsCard>
      <SwitchRow
        icon="sparkles"
        label={t('ai.transcribe.toggle')}
        detail={t('ai.transcribe.toggleDetail')}
        {...props}
      />
    </SettingsCard>
  );
}
