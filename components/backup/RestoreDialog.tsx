import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { colors, radius, space } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';
import type { Holdings } from '@/services/backup/holdings';

import type { PendingOffer } from './useJob';

/** Sets what a checked backup holds beside what it would replace. */
export function RestoreDialog({ createdAt, backup, current, answer }: PendingOffer) {
  const { t, i18n } = useTranslation();
  const replaced = current?.questions ? current : null;
  const harmless = current ? 'replacesNothing' : 'keepsDamaged';
  return (
    <Dialog
      title={t('backup.restore.title')}
      message={t('backup.restore.made', {
        date: formatDate(createdAt, 'date', i18n.language),
        time: formatDate(createdAt, 'time', i18n.language),
      })}
      onClose={() => answer(false)}
      actions={[
        { label: t('common.cancel'), onPress: () => answer(false) },
        {
          label: t('backup.restore.action'),
          variant: replaced ? 'danger' : 'primary',
          onPress: () => answer(true),
        },
      ]}
    >
      <AppText variant="small">{t(`backup.restore.${replaced ? 'replaces' : harmless}`)}</AppText>
      <View style={styles.sides}>
        <Side title={t('backup.restore.inBackup')} holdings={backup} />
        {replaced && <Side title={t('backup.restore.onDevice')} holdings={replaced} />}
      </View>
    </Dialog>
  );
}

function Side({ title, holdings }: { title: string; holdings: Holdings }) {
  const { t } = useTranslation();
  const rest = [
    t('common.reviews', { count: holdings.reviews }),
    t('backup.photos', { count: holdings.photos }),
    t('backup.papers', { count: holdings.papers }),
  ];
  return (
    <View accessible style={styles.side}>
      <AppText variant="caption" color="textMuted">
        {title}
      </AppText>
      <AppText variant="action">{t('common.questions', { count: holdings.questions })}</AppText>
      <AppText variant="small" color="textSecondary">
        {rest.join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  side: {
    flexGrow: 1,
    minWidth: '45%',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
});
