import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_CLASSES, type ContentTone } from './tones';

const VARIANTS = {
  display: { sizeClass: 'text-display', bold: true },
  headline: { sizeClass: 'text-headline', bold: true },
  title: { sizeClass: 'text-title', bold: true },
  heading: { sizeClass: 'text-heading', bold: true },
  body: { sizeClass: 'text-body', bold: false },
  label: { sizeClass: 'text-label', bold: true },
  caption: { sizeClass: 'text-caption', bold: false },
  small: { sizeClass: 'text-small', bold: false },
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: ContentTone;
  bold?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'default',
  bold = VARIANTS[variant].bold,
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  const fontClass = bold ? 'font-bold' : 'font-regular';
  return (
    <NativeText
      // The font's deep descent sets text above the middle of its line; top-px centres it.
      className={`top-px ${VARIANTS[variant].sizeClass} ${fontClass} ${TEXT_CLASSES[tone]} ${className}`}
      // NativeWind appends to a style array, so a memoized array would keep its old classes.
      style={StyleSheet.flatten(style)}
      {...textProps}
    />
  );
}
