const { colors, fontFamilies, fontSizes, radii, toneColors } = require('./lib/theme/tokens.ts');

function mapValues(record, transform) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // NativeWind throws in the browser if the app is light-only and darkMode is 'media'.
  darkMode: 'class',
  theme: {
    colors: {
      ...colors,
      ...mapValues(toneColors, ({ solid, tint }) => ({ DEFAULT: solid, tint })),
    },
    fontSize: mapValues(fontSizes, ({ fontSize, lineHeight }) => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      fontFamily: fontFamilies,
    },
  },
  // Android needs a font file for each weight, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
};
