import { TEXT_SCALE } from '@/device/text-scale';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** Colours that tell wards or categories apart. Unlike a tone, none means good or bad. */
const HUES = ['violet', 'teal', 'pink', 'sky', 'orange', 'lime'] as const;
export type Hue = (typeof HUES)[number];
export const hueAt = (index: number): Hue => HUES[index % HUES.length] ?? HUES[0];
export type Tint = Tone | Hue;

const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  /** Tracks, pressed rows and disabled buttons. */
  fill: '#EEF0F4',
  border: '#E5E7EB',
  /** The edge of a control: 3:1 against the card. */
  outline: '#8A919E',
  scrim: 'rgba(17, 24, 39, 0.55)',
  shadow: 'rgba(17, 24, 39, 0.06)',

  text: '#111827',
  muted: '#6B7280',
  primary: '#2563EB',
  success: '#15803D',
  warning: '#B45309',
  danger: '#DC2626',

  primaryFill: '#2563EB',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  heroFrom: '#2563EB',
  heroTo: '#1E3A8A',
  onHeroMuted: '#EFF6FF',

  /** A tinted ground with the ink that reads on it. */
  tones: {
    neutral: { ground: '#EEF0F4', ink: '#374151' },
    info: { ground: '#EAF2FE', ink: '#1D4ED8' },
    success: { ground: '#DCFCE7', ink: '#166534' },
    warning: { ground: '#FEF3C7', ink: '#92400E' },
    danger: { ground: '#FEE2E2', ink: '#991B1B' },
    violet: { ground: '#EDE9FE', ink: '#6D28D9' },
    teal: { ground: '#D5F5EF', ink: '#0F766E' },
    pink: { ground: '#FCE7F3', ink: '#A21C7B' },
    sky: { ground: '#E0F2FE', ink: '#0369A1' },
    orange: { ground: '#FFEDD5', ink: '#B93D0B' },
    lime: { ground: '#ECF8CF', ink: '#47730E' },
  } satisfies Record<Tint, { ground: string; ink: string }>,
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#111827',
  card: '#1F2937',
  fill: '#323D4E',
  border: '#374151',
  outline: '#7B8494',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',

  text: '#F9FAFB',
  muted: '#AEB5C0',
  primary: '#93C5FD',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#FCA5A5',

  primaryFill: '#2563EB',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  heroFrom: '#1D4ED8',
  heroTo: '#1E3A8A',
  onHeroMuted: '#DBEAFE',

  tones: {
    neutral: { ground: '#323D4E', ink: '#E5E7EB' },
    info: { ground: '#1E3358', ink: '#BFDBFE' },
    success: { ground: '#143D2B', ink: '#BBF7D0' },
    warning: { ground: '#45320F', ink: '#FDE68A' },
    danger: { ground: '#4C1D22', ink: '#FECACA' },
    violet: { ground: '#372B63', ink: '#C4B5FD' },
    teal: { ground: '#134044', ink: '#5EEAD4' },
    pink: { ground: '#4D2247', ink: '#F5A8DF' },
    sky: { ground: '#123C58', ink: '#7DD3FC' },
    orange: { ground: '#4F2D1A', ink: '#FDBA74' },
    lime: { ground: '#2F401A', ink: '#BEF264' },
  },
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;
export const size = { touch: 44, control: 52, column: 560 } as const;

/** A balance is large already, and enlarged further it would break across lines. */
export const DISPLAY_MAX_SCALE = 1.25;

const font = (
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '600' | '700',
  scale = TEXT_SCALE,
) => ({
  fontSize: fontSize * scale,
  lineHeight: lineHeight * scale,
  fontWeight,
});

export const typography = {
  display: font(34, 42, '700', Math.min(TEXT_SCALE, DISPLAY_MAX_SCALE)),
  title: font(24, 31, '700'),
  heading: font(18, 24, '700'),
  strong: font(16, 22, '600'),
  body: font(16, 22, '400'),
  label: font(14, 20, '600'),
  small: font(14, 20, '400'),
  caption: font(12, 16, '500'),
};
