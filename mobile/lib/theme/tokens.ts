// The source of the Tailwind theme (tailwind.config.cjs) and the Paper theme (paper-theme.ts).

export const colors = {
  page: '#e8f0e8',
  card: '#ffffff',
  border: '#dee2e6',
  foreground: '#212529',
  backdrop: 'rgba(33, 37, 41, 0.55)',
  white: '#ffffff',
  transparent: 'transparent',
} as const;

/** `solid` has a contrast of at least 4.5:1 on its `tint`, on the page and on a card. */
export const toneColors = {
  primary: { solid: '#0062cc', tint: '#e7f1ff' },
  success: { solid: '#1b7332', tint: '#e8f5e9' },
  warning: { solid: '#7c4700', tint: '#fff3cd' },
  danger: { solid: '#bb2233', tint: '#fdecee' },
  escalated: { solid: '#6f42c1', tint: '#f3e8ff' },
  neutral: { solid: '#565e64', tint: '#eef0f2' },
} as const;

export type Tone = keyof typeof toneColors;

export const fontFamilies = {
  regular: 'NotoSansBengali_400Regular',
  bold: 'NotoSansBengali_600SemiBold',
} as const;

/** Line heights leave room for Bangla marks above and below the letters. */
export const fontSizes = {
  display: { fontSize: 32, lineHeight: 48 },
  headline: { fontSize: 24, lineHeight: 36 },
  title: { fontSize: 20, lineHeight: 30 },
  heading: { fontSize: 16, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 20 },
} as const;

export const radii = { field: 12, tile: 14, card: 18, sheet: 24 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(33, 37, 41, 0.05)' },
  floating: { boxShadow: '0 6px 20px rgba(33, 37, 41, 0.22)' },
} as const;

export const FIELD_HEIGHT = 56;
export const SCREEN_PADDING = 16;
