import { useTranslation } from 'react-i18next';

import appConfig from '@/app.json';
import { AiKeySettings } from '@/components/ai/AiKeySettings';
import { DataSettings } from '@/components/backup/DataSettings';
import { ExamSettings } from '@/components/exam/ExamSettings';
import { WritingSettings } from '@/components/ink/WritingSettings';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';

import { GeneralSettings } from './GeneralSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll="form">
      <Columns
        gap={space.xl}
        left={
          <>
            <ExamSettings />
            <ReminderSettings />
            <WritingSettings />
            <GeneralSettings />
          </>
        }
        right={
          <>
            <AiKeySettings />
            <DataSettings />
          </>
        }
      />
      <AppText variant="caption" color="textMuted" centered>
        {t('settings.about', { version: appConfig.expo.version })}
      </AppText>
    </Screen>
  );
}
