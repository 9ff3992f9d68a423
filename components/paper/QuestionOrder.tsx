import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { colors, radius, size, space } from '@/constants/theme';
import { moved, shuffled } from '@/lib/paper/draft';
import type { Question } from '@/services/questions/read-question';

import type { DraftProps } from './PaperOptions';

interface Props extends Omit<DraftProps, 'draft'> {
  /** The list scrolls this while a row is dragged to its edge. */
  scroller: AnimatedRef<Animated.ScrollView>;
  onPick(): void;
}

export const QuestionOrder = memo(function QuestionOrder({
  questions,
  onChange,
  scroller,
  onPick,
}: Props) {
  const { t } = useTranslation();
  const reorder = (order: Question[]) => onChange({ questionIds: order.map(({ id }) => id) });

  function move(index: number, step: 1 | -1) {
    reorder(moved(questions, index, step));
    AccessibilityInfo.announceForAccessibility(t('paper.question', { number: index + step + 1 }));
  }

  const renderRow = ({ item: { title }, index }: { item: Question; index: number }) => (
    <View testID="paper-row" style={styles.row}>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="drag" color="textMuted" />
        </View>
      </Sortable.Handle>
      <AppText variant="action" style={styles.number}>
        {index + 1}
      </AppText>
      <AppText variant="small" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="chevronUp"
        label={t('paper.order.up', { title })}
        disabled={index === 0}
        onPress={() => move(index, -1)}
      />
      <IconButton
        icon="chevronDown"
        label={t('paper.order.down', { title })}
        disabled={index === questions.length - 1}
        onPress={() => move(index, 1)}
      />
    </View>
  );

  return (
    <View style={styles.order}>
      <View style={styles.heading}>
        <AppText variant="group" color="textSecondary" role="heading" style={styles.name}>
          {t('paper.order.title')}
        </AppText>
        <Button pill variant="plain" label={t('paper.order.change')} onPress={onPick} />
        <IconButton
          variant="secondary"
          icon="shuffle"
          label={t('paper.order.shuffle')}
          disabled={questions.length < 2}
          onPress={() => reorder(shuffled(questions, Math.random))}
        />
      </View>
      <Sortable.Grid
        data={questions}
        renderItem={renderRow}
        rowGap={space.xs}
        customHandle
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        onDragEnd={({ data }) => reorder(data)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  order: { gap: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, paddingLeft: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  handle: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  number: { minWidth: 28 },
  title: { flex: 1 },
});
