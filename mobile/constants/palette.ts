export const palette = {
  page: '#F1F7F1',
  card: '#FFFFFF',
  sheet: '#F7F8FA',
  brand: '#2E7D32',
  brandDark: '#1B5E20',
  brandTint: '#E8F5E9',
  brandHalo: '#D5EAD7',
  text: '#212121',
  muted: '#616161',
  heading: '#1A2B4E',
  error: '#C62828',
  errorTint: '#FFEBEE',
  waiting: '#92400E',
  waitingTint: '#FEF3C7',
  star: '#D97706',
  line: '#E0E6E1',
  /** The edge of a control: 3:1 against a card. */
  outline: '#878F89',
  track: '#E6EAE7',
  field: '#F4F6F5',
  cream: '#FFF9F5',
  peach: '#FFE9D6',
  onBrand: '#FFFFFF',
  /** Translucent fills on the gradient. Dark, so that white text on them keeps its contrast. */
  glass: 'rgba(0, 0, 0, 0.16)',
  glassEdge: 'rgba(255, 255, 255, 0.24)',
  watermark: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(16, 24, 40, 0.55)',
  clear: 'transparent',
} as const;
export type ColorName = keyof typeof palette;

export const brandGradient = [palette.brandDark, palette.brand] as const;

/** An icon's colour and the ground that it sits on. */
export interface Tint {
  ink: string;
  ground: string;
}

/** Meanings. Each ink keeps 4.5:1 on its ground, so these can also colour text. */
export const tones = {
  brand: { ink: palette.brand, ground: palette.brandTint },
  waiting: { ink: palette.waiting, ground: palette.waitingTint },
  error: { ink: palette.error, ground: palette.errorTint },
  info: { ink: '#1D4ED8', ground: '#DBEAFE' },
  neutral: { ink: palette.muted, ground: palette.track },
} as const satisfies Record<string, Tint>;
export type Tone = keyof typeof tones;

/** For icons only: too pale for text. */
export const tints = {
  amber: { ink: '#D97706', ground: '#FEF3C7' },
  blue: { ink: '#2563EB', ground: '#DBEAFE' },
  purple: { ink: '#9333EA', ground: '#F3E8FF' },
  teal: { ink: '#0D9488', ground: '#CCFBF1' },
  pink: { ink: '#DB2777', ground: '#FCE7F3' },
} as const satisfies Record<string, Tint>;

export const shadow = {
  card: { boxShadow: '0 6px 12px rgba(26, 43, 78, 0.05)' },
  raised: { boxShadow: '0 6px 16px rgba(26, 43, 78, 0.18)' },
  bar: { boxShadow: '0 -8px 20px rgba(26, 43, 78, 0.08)' },
} as const;
