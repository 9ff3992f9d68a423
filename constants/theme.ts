import type { TextStyle } from 'react-native';

export const colors = {
  background: '#141414',
  bar: '#1C1C1C',
  card: '#262626',
  raised: '#2E2E2E',
  border: '#3D3A36',
  toast: '#3A3A3A',
  /** Behind the camera and the full-screen editors. */
  editor: '#000000',
  scrim: 'rgba(0, 0, 0, 0.62)',

  text: '#F0EDE8',
  textSecondary: '#C8C2BA',
  textMuted: '#A8A29E',

  accent: '#FFFFFF',
  onAccent: '#141414',
  tint: 'rgba(255, 255, 255, 0.18)',
  tintSoft: 'rgba(255, 255, 255, 0.10)',

  correct: '#4ADE80',
  wrong: '#F87171',
  unsure: '#FBBF24',
  correctSoft: 'rgba(74, 222, 128, 0.12)',
  wrongSoft: 'rgba(248, 113, 113, 0.10)',
  unsureSoft: 'rgba(251, 191, 36, 0.12)',

  /** The writing sheet, question images and printed pages. */
  paper: '#FFFFFF',
  onPaper: '#141414',
  onPaperMuted: '#57534E',
  paperRule: '#E7E5E4',
} as const;

export const pens = { black: '#141414', red: '#DC2626', blue: '#2563EB' } as const;
export const highlighter = '#FDE047';

export const scopeColors = [
  '#60A5FA',
  '#FB923C',
  '#A78BFA',
  '#2DD4BF',
  '#F472B6',
  '#BEF264',
  '#67E8F9',
  '#E9C99B',
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, panel: 24, sheet: 32, pill: 999 } as const;

export const size = {
  touch: 44,
  tabBar: 48,
  addButton: 56,
  sheet: 640,
  dialog: 440,
  page: 1280,
} as const;

export const typography = {
  display: { fontSize: 64, lineHeight: 68, fontWeight: '700', letterSpacing: -1.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 24 },
  action: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  small: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  group: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export const spring = { damping: 18, stiffness: 220, mass: 0.8 } as const;

/** The forest stands at dusk, so that its trees glow against the charcoal. */
export const landscape = {
  sky: ['#131B2E', '#27405A', '#6B7480', '#D9A577'],
  moon: '#FBF1D5',
  firefly: '#F5E58C',
  mountains: ['#566579', '#3C5366'],
  farWoods: '#263F4C',
  /** From the farthest to the nearest. */
  hills: ['#30595A', '#295046', '#224535', '#1A3728'],
  undergrowth: '#12271D',
  shadow: 'rgba(0, 0, 0, 0.24)',
  soil: '#6B4A35',
  bark: '#8A6547',
  husk: '#DDB27C',
  stem: '#7DB86A',
  snow: '#EAF2F7',
} as const;

export const foliage = {
  fir: { shade: '#24705A', leaf: '#38946F', light: '#7CC9A0', bloom: '#EAF2F7' },
  camellia: { shade: '#1F6647', leaf: '#318558', light: '#EAF2F7', bloom: '#F0525F' },
  magnolia: { shade: '#C4ADB0', leaf: '#EBDDD3', light: '#FFF9EE', bloom: '#E88FAE' },
  cherry: { shade: '#CF7398', leaf: '#F2A2BD', light: '#FCCFDC', bloom: '#FFF3F6' },
  lilac: { shade: '#7B61BC', leaf: '#A68AE0', light: '#CDB9F5', bloom: '#F1E9FF' },
  poplar: { shade: '#4A9147', leaf: '#76BA56', light: '#ABDB78', bloom: '#D8F0A6' },
  oak: { shade: '#2C7A48', leaf: '#47A057', light: '#7FC86F', bloom: '#B7E493' },
  peach: { shade: '#3E8446', leaf: '#62AB52', light: '#97CE6D', bloom: '#FFA585' },
  aspen: { shade: '#C2772B', leaf: '#EBA03C', light: '#F9C869', bloom: '#FFE6A8' },
  maple: { shade: '#AB392F', leaf: '#DE5A38', light: '#F58E50', bloom: '#FDC27A' },
  ginkgo: { shade: '#C39A24', leaf: '#EDC83B', light: '#FBE578', bloom: '#FFF6C2' },
  spruce: { shade: '#36707F', leaf: '#5599A3', light: '#9BCDD0', bloom: '#EAF2F7' },
} as const;
