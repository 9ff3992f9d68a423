import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { WhyEmpty } from '@/services/questions/find-questions';

interface Props {
  reason: WhyEmpty;
  onClear(): void;
  onShowArchived(): void;
}

export function NoQuestions({ reason, onClear, onShowArchived }: Props) {
  const { t } = useTranslation();
  const waysOn = {
    noQuestions: { icon: 'camera', variant: 'primary', onPress: () => router.navigate('/capture') },
    allArchived: { icon: 'archive', onPress: onShowArchived },
    noMatch: { icon: 'search', onPress: onClear },
  } as const;
  const { icon, ...action } = waysOn[reason];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon={icon}
        title={t(`library.${reason}.title`)}
        message={t(`library.${reason}.message`)}
      >
        <Button label={t(`library.${reason}.action`)} {...action} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
