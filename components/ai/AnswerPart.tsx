import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { AppText, type ColorName } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { space } from '@/constants/theme';

interface Props {
  title: string;
  icon?: IconName;
  color?: ColorName;
  text?: string;
  children?: ReactNode;
}

/** A titled part of an answer. One that the AI left empty is not shown. */
export function AnswerPart({ title, icon, color = 'textSecondary', text, children }: Props) {
  if (!text && !children) return null;
  return (
    <View style={styles.part}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="group" role="heading" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      {text ? <RichText text={text} tone="dark" /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
