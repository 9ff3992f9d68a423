import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { usePreference } from '@/hooks/usePreference';
import { LANGUAGES } from '@/i18n/setup';
import { languagePreference } from '@/store/settings-api';

const CHOICES = ['device', ...LANGUAGES] as const;

export function GeneralSettings() {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference(languagePreference);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <SettingsCard title={t('settings.general')}>
        <ListRow
          icon="language"
          label={t('settings.language')}
          value={t(`settings.languages.${language}`)}
          onPress={() => setIsChoosing(true)}
        />
        <ListRow
          icon="tag"
          label={t('settings.tags.title')}
          detail={t('settings.tags.hint')}
          onPress={() => router.navigate('/tags')}
        />
      </SettingsCard>
      {isChoosing && (
        <ChoiceDialog
          title={t('settings.language')}
          options={CHOICES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChoose={(chosen) => {
            setIsChoosing(false);
            setLanguage(chosen);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
