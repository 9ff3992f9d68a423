import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useDates } from '@/hooks/useDates';
import type { PaperSummary } from '@/services/papers/papers';
import { useDeletePaperMutation } from '@/store/papers-api';

export function PaperRow({ paper }: { paper: PaperSummary }) {
  const { t } = useTranslation();
  const dates = useDates();
  const confirm = useConfirm();
  const [deletePaper] = useDeletePaperMutation();
  const { id, title, correct, total } = paper;
  const isGraded = paper.gradedAt !== null;
  const facts = `${dates.format(paper.createdAt)} · ${t('common.questions', { count: total })}`;
  const openGrading = () => router.navigate(`/papers/${id}/grade`);

  const [remove] = useAction(async () => {
    const isSure = await confirm({
      title: t('paper.remove.title', { title }),
      message: t('paper.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) await deletePaper(id).unwrap();
  });

  return (
    <View testID="paper-summary" style={styles.row}>
      <TouchableRow
        label={title}
        accessibilityHint={
          isGraded ? `${facts} · ${t('paper.result.score', { correct, total })}` : facts
        }
        onPress={isGraded ? openGrading : () => router.navigate(`/papers/${id}`)}
        style={styles.main}
      >
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {facts}
          </AppText>
        </View>
        {isGraded && (
          <AppText variant="heading">
            {correct}
            <AppText variant="small" color="textMuted">{` / ${total}`}</AppText>
          </AppText>
        )}
      </TouchableRow>
      {!isGraded && (
        <Button
          pill
          label={t('paper.grade.action')}
          accessibilityHint={title}
          onPress={openGrading}
        />
      )}
      <IconButton icon="trash" label={t('paper.remove.action', { title })} onPress={remove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginBottom: space.sm,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingRight: space.sm,
  },
  texts: { flex: 1, gap: 2 },
});
