import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useToastClearance } from '@/hooks/useToastClearance';

export interface SourceChoice {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface Props {
  /** In a column at the side, under the thumb of a hand that holds the tablet. */
  upright: boolean;
  gallery: SourceChoice;
  other?: SourceChoice;
  /** Absent without a camera. The gallery then takes the lead. */
  shutter?: { disabled: boolean; onPress(): void };
}

export function SourceControls({ upright, gallery, other, shutter }: Props) {
  const { t } = useTranslation();
  const [size, measure] = useMeasuredSize();
  useToastClearance(upright ? 0 : size?.height);
  return (
    <View onLayout={measure} style={[styles.controls, upright ? styles.column : styles.row]}>
      <View style={styles.side}>
        <Choice {...gallery} leads={!shutter} />
      </View>
      {shutter && (
        <Touchable label={t('capture.camera.shoot')} style={styles.ring} {...shutter}>
          <View style={styles.shutter} />
        </Touchable>
      )}
      {(other ?? shutter) && <View style={styles.side}>{other && <Choice {...other} />}</View>}
    </View>
  );
}

function Choice({ icon, leads, ...rest }: SourceChoice & { leads?: boolean }) {
  return (
    <Touchable style={styles.choice} {...rest}>
      <View style={[styles.disc, leads && styles.leading]}>
        <Icon name={icon} size={24} color={leads ? 'onAccent' : 'text'} />
      </View>
      <AppText variant="caption" centered maxFontSizeMultiplier={1.3} style={styles.label}>
        {rest.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', paddingVertical: space.lg },
  column: { width: 160 },
  side: { flexBasis: 160, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  choice: { alignItems: 'center', gap: 6, paddingHorizontal: space.sm },
  disc: { padding: 14, borderRadius: radius.pill, backgroundColor: colors.raised },
  leading: { backgroundColor: colors.accent },
  label: { fontWeight: '600' },
  ring: { padding: 4, borderRadius: radius.pill, borderWidth: 4, borderColor: colors.accent },
  shutter: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: colors.accent },
});
