import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import { memo } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import { colors } from '@/constants/theme';

import type { ColorName } from './AppText';

/** Each icon's SF Symbol and Material Symbol. */
const SYMBOLS = {
  add: ['plus', 'add'],
  archive: ['archivebox', 'archive'],
  back: ['chevron.left', 'arrow_back'],
  backup: ['externaldrive', 'save'],
  bell: ['bell', 'notifications'],
  bellOff: ['bell.slash', 'notifications_off'],
  box: ['rectangle', 'rectangle'],
  brush: ['paintbrush.pointed', 'brush'],
  calendar: ['calendar', 'calendar_today'],
  camera: ['camera', 'photo_camera'],
  chart: ['chart.bar', 'bar_chart'],
  check: ['checkmark', 'check'],
  chevronDown: ['chevron.down', 'keyboard_arrow_down'],
  chevronLeft: ['chevron.left', 'chevron_left'],
  chevronRight: ['chevron.right', 'chevron_right'],
  chevronUp: ['chevron.up', 'keyboard_arrow_up'],
  chronic: ['flame', 'local_fire_department'],
  clock: ['clock', 'schedule'],
  close: ['xmark', 'close'],
  compare: ['rectangle.split.2x1', 'compare'],
  crop: ['crop', 'crop'],
  drag: ['line.3.horizontal', 'drag_indicator'],
  edit: ['pencil', 'edit'],
  eraser: ['eraser', 'ink_eraser'],
  expand: ['arrow.up.left.and.arrow.down.right', 'open_in_full'],
  external: ['arrow.up.right.square', 'open_in_new'],
  eye: ['eye', 'visibility'],
  eyeOff: ['eye.slash', 'visibility_off'],
  finger: ['hand.draw', 'touch_app'],
  flag: ['flag', 'flag'],
  flash: ['bolt', 'flash_on'],
  highlighter: ['highlighter', 'ink_highlighter'],
  hint: ['lightbulb', 'lightbulb'],
  image: ['photo', 'image'],
  imageMissing: ['questionmark.square.dashed', 'broken_image'],
  info: ['info.circle', 'info'],
  key: ['key', 'key'],
  keyboard: ['keyboard', 'keyboard'],
  language: ['globe', 'language'],
  merge: ['arrow.triangle.merge', 'merge'],
  note: ['note.text', 'sticky_note_2'],
  paper: ['doc.text', 'description'],
  paste: ['doc.on.clipboard', 'content_paste'],
  pen: ['pencil.tip', 'stylus'],
  play: ['play.fill', 'play_arrow'],
  print: ['printer', 'print'],
  question: ['questionmark', 'question_mark'],
  redo: ['arrow.uturn.forward', 'redo'],
  restore: ['clock.arrow.circlepath', 'history'],
  retry: ['arrow.clockwise', 'refresh'],
  rotate: ['rotate.right', 'rotate_right'],
  search: ['magnifyingglass', 'search'],
  select: ['checkmark.circle', 'check_circle'],
  share: ['square.and.arrow.up', 'share'],
  shuffle: ['shuffle', 'shuffle'],
  skip: ['forward.end', 'skip_next'],
  sort: ['arrow.up.arrow.down', 'swap_vert'],
  sparkles: ['sparkles', 'auto_awesome'],
  stop: ['stop.fill', 'stop'],
  tag: ['tag', 'sell'],
  trash: ['trash', 'delete'],
  undo: ['arrow.uturn.backward', 'undo'],
  warning: ['exclamationmark.triangle', 'warning'],
  zoomIn: ['plus.magnifyingglass', 'zoom_in'],
  zoomOut: ['minus.magnifyingglass', 'zoom_out'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: Props) {
  const [ios, material] = SYMBOLS[name];
  // Android draws the symbol as text, which would otherwise grow with the system's text size.
  const textScale = Platform.OS === 'android' ? PixelRatio.getFontScale() : 1;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={size / textScale}
        tintColor={colors[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
});
