import { getStringAsync } from 'expo-clipboard';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useApiKey } from '@/hooks/useApiKey';
import { useErrorText } from '@/hooks/useErrorText';
import { AppError } from '@/lib/errors/app-error';

const DISCLOSURES = [
  { topic: 'sent', icon: 'share' },
  { topic: 'freeTier', icon: 'eye' },
  { topic: 'eligibility', icon: 'info' },
] as const;

const LINKS = [
  { name: 'getKey', url: 'https://aistudio.google.com/apikey' },
  { name: 'terms', url: 'https://ai.google.dev/gemini-api/terms' },
] as const;

/** Brings the field into view for a learner who was sent to Settings to add a key. */
function useFieldFocusedOnArrival() {
  const field = useRef<TextInput>(null);
  const { focus } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (focus !== 'key') return;
      field.current?.focus();
      router.setParams({ focus: undefined });
    }, [focus]),
  );
  return field;
}

export function KeyEntryCard() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { saveKey } = useApiKey();
  const field = useFieldFocusedOnArrival();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<unknown>();

  function enter(text: string) {
    setTyped(text);
    setError(undefined);
  }

  const [save, isSaving] = useAction(() => saveKey(typed).catch(setError));
  const [paste] = useAction(async () => {
    const copied = await getStringAsync().catch(() => '');
    if (copied) enter(copied.trim());
    else setError(new AppError('ai.key.nothingToPaste'));
  });
  const [openLink] = useAction((url: string) => Linking.openURL(url));

  return (
    <SettingsCard title={t('ai.title')}>
      <View style={styles.block}>
        <AppText variant="small">{t('ai.key.intro')}</AppText>
        {DISCLOSURES.map(({ topic, icon }) => (
          <View key={topic} style={styles.disclosure}>
            <Icon name={icon} size={18} color="textMuted" />
            <AppText variant="caption" color="textSecondary" style={styles.disclosureText}>
              {t(`ai.key.${topic}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.block}>
        <TextField
          ref={field}
          label={t('ai.key.field')}
          value={typed}
          onChangeText={enter}
          onSubmitEditing={save}
          error={error ? errorText(error) : undefined}
          // Also keeps the keyboard from learning the key.
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            <Button variant="plain" pill icon="paste" label={t('ai.key.paste')} onPress={paste} />
          }
        />
        <Button variant="primary" label={t('ai.key.save')} busy={isSaving} onPress={save} />
      </View>
      {LINKS.map(({ name, url }) => (
        <ListRow key={name} role="link" label={t(`ai.key.${name}`)} onPress={() => openLink(url)}>
          <Icon name="external" size={18} color="textMuted" />
        </ListRow>
      ))}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md, padding: space.lg },
  disclosure: { flexDirection: 'row', gap: space.md },
  disclosureText: { flex: 1 },
});
