import { colors, toneColors, type Tone } from '../../lib/theme/tokens';

/** The colour of text or an icon. `inverse` is for solid fills. */
export type ContentTone = Tone | 'default' | 'inverse';

export function getContentColor(tone: ContentTone): string {
  if (tone === 'default') return colors.foreground;
  if (tone === 'inverse') return colors.white;
  return toneColors[tone].solid;
}

export const TEXT_CLASSES: Record<ContentTone, string> = {
  default: 'text-foreground',
  inverse: 'text-white',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  escalated: 'text-escalated',
  neutral: 'text-neutral',
};

export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  escalated: 'bg-escalated-tint',
  neutral: 'bg-neutral-tint',
};
