import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type TextProps } from 'react-native';

import { RichText } from '@/components/text/RichText';
import { SERIF } from '@/components/text/type-style';
import { StoredImage } from '@/components/ui/StoredImage';
import { colors } from '@/constants/theme';
import type { Content } from '@/lib/paper/content';
import { BLANKS, PAGE } from '@/lib/paper/page';
import { METRICS } from '@/lib/text/measure';

/** The screen's points for each point of paper. */
export interface Scaled {
  scale: number;
}

interface PrintedProps extends Scaled, TextProps {
  size?: number;
  bold?: boolean;
}

export function Printed({ scale, size = PAGE.fontSize, bold, style, ...text }: PrintedProps) {
  const font = { fontSize: size * scale, lineHeight: size * scale * METRICS.line };
  return (
    <Text
      allowFontScaling={false}
      style={[styles.printed, font, bold && styles.bold, style]}
      {...text}
    />
  );
}

export function PreviewContent({ content, scale }: Scaled & { content: Content }) {
  if (content.kind === 'text') {
    return <RichText fixed tone="print" text={content.text} fontSize={content.fontSize * scale} />;
  }
  const size = { width: content.width * scale, height: content.height * scale };
  return <StoredImage name={content.photo.file} style={size} />;
}

export function Numbered({
  number,
  scale,
  children,
}: Scaled & { number: number; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Printed bold scale={scale} style={{ width: PAGE.indent * scale }}>
        {number}.
      </Printed>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

/** With a count of questions, it has the lines for name, date and score. */
export function PreviewHeader({ title, count, scale }: Scaled & { title: string; count?: number }) {
  const { t } = useTranslation();
  const fields = { height: PAGE.fieldsHeight * scale, paddingBottom: 8 * scale, gap: 12 * scale };
  return (
    <View
      style={[styles.ruled, { borderBottomWidth: 1.5 * scale, marginBottom: PAGE.gap * scale }]}
    >
      <Printed bold scale={scale} size={PAGE.titleSize} style={styles.title}>
        {title}
      </Printed>
      {count !== undefined && (
        <View style={[styles.fields, fields]}>
          <Printed scale={scale} numberOfLines={1} style={styles.fill}>
            {t('common.questions', { count })}
          </Printed>
          {BLANKS.map(({ name, width }) => (
            <View key={name} style={styles.row}>
              <Printed scale={scale}>{t(`paper.sheet.${name}`)} </Printed>
              <View style={[styles.ruled, { width: width * scale, marginBottom: 3 * scale }]} />
              {name === 'score' && <Printed scale={scale}> / {count}</Printed>}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  printed: { color: colors.onPaper, fontFamily: SERIF },
  bold: { fontWeight: '700' },
  title: { textAlign: 'center' },
  row: { flexDirection: 'row' },
  fields: { flexDirection: 'row', alignItems: 'flex-end' },
  fill: { flex: 1 },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.onPaper },
});
