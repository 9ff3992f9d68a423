import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDateTimePicker } from '@/hooks/useDateTimePicker';
import { useErrorText } from '@/hooks/useErrorText';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { STRETCH_DAYS } from '@/lib/exam/plan';
import type { Settings } from '@/services/settings/settings';
import { useSaveExamMutation } from '@/store/progress-api';
import { useSettingsQuery } from '@/store/settings-api';

export function ExamSettings() {
  return (
    <Loaded query={useSettingsQuery()}>{(settings) => <ExamForm settings={settings} />}</Loaded>
  );
}

/** Like every setting, each change is saved as it is made. */
function ExamForm({ settings: { examName, examDay } }: { settings: Settings }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDateTimePicker();
  const { showError } = useToast();
  const errorText = useErrorText();
  const today = useToday();
  const nameInput = useRef<TextInput>(null);
  const [firstName] = useState(examName);
  const [saveName, nameSaving] = useSaveExamMutation();
  const [save] = useSaveExamMutation();

  const [clear] = useAction(async () => {
    await save({ examName: '', examDay: null }).unwrap();
    nameInput.current?.clear();
    nameSaving.reset();
  });

  return (
    <SettingsCard
      title={t('exam.settings.title')}
      footnote={t('exam.settings.footer', { days: STRETCH_DAYS })}
    >
      <View style={styles.name}>
        <TextField
          ref={nameInput}
          label={t('exam.settings.name')}
          placeholder={t('exam.settings.namePlaceholder')}
          defaultValue={firstName}
          returnKeyType="done"
          onChangeText={(typed) => saveName({ examName: typed })}
          error={nameSaving.error && errorText(nameSaving.error)}
        />
      </View>
      <ListRow icon="flag" label={t('exam.settings.date')}>
        <DateTimePicker
          mode="date"
          label={t('exam.settings.date')}
          value={examDay && examDay >= today ? examDay : null}
          min={today}
          onChange={(day) => save({ examDay: day }).unwrap().catch(showError)}
        />
      </ListRow>
      {examDay ? (
        <ListRow destructive icon="trash" label={t('exam.settings.clear')} onPress={clear} />
      ) : null}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({ name: { padding: space.lg } });
