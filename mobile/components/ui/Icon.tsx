import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { getContentColor, type ContentTone } from './tones';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ContentTone;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={getContentColor(tone)} aria-hidden />;
}
