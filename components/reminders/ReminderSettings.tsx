import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { space } from '@/constants/theme';
import { useDateTimePicker } from '@/hooks/useDateTimePicker';
import { useToast } from '@/hooks/useToast';
import type { Settings } from '@/services/settings/settings';
import { useSettingsQuery, useUpdateSettingsMutation } from '@/store/settings-api';

import { ReminderBanner } from './ReminderBanner';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { DateTimePicker } = useDateTimePicker();
  const { data: settings } = useSettingsQuery(undefined);
  const [updateSettings] = useUpdateSettingsMutation();
  if (!settings) return null;

  const change = (changes: Partial<Settings>) => updateSettings(changes).unwrap().catch(showError);
  return (
    <View style={styles.section}>
      <SettingsCard title={t('reminders.title')} footnote={t('reminders.footer')}>
        <SwitchRow
          icon="bell"
          label={t('reminders.daily')}
          value={settings.notifyOn}
          onChange={(notifyOn) => change({ notifyOn })}
        />
        {settings.notifyOn && (
          <ListRow icon="clock" label={t('reminders.time')}>
            <DateTimePicker
              mode="time"
              label={t('reminders.time')}
              value={settings.notifyTime}
              onChange={(notifyTime) => change({ notifyTime })}
            />
          </ListRow>
        )}
      </SettingsCard>
      <ReminderBanner />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
