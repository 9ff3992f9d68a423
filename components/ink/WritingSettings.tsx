import { useTranslation } from 'react-i18next';

import { SettingsCard } from '@/components/ui/SettingsCard';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { useWritingTools } from './useWritingTools';

export function WritingSettings() {
  const { t } = useTranslation();
  const { leftHanded, setLeftHanded, fingerWrites, setFingerWrites } = useWritingTools();
  return (
    <SettingsCard title={t('ink.settings')}>
      <SwitchRow
        icon="pen"
        label={t('ink.leftHanded')}
        detail={t('ink.leftHandedDetail')}
        value={leftHanded}
        onChange={setLeftHanded}
      />
      <SwitchRow
        icon="finger"
        label={t('ink.fingerWrites')}
        detail={t(fingerWrites ? 'ink.fingerOn' : 'ink.fingerOff')}
        value={fingerWrites}
        onChange={setFingerWrites}
      />
    </SettingsCard>
  );
}
