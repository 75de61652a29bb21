const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');
const { colors, fonts, widths } = require('./src/theme/tokens.json');

// Sizes are in rem so that text follows the browser's font size.
const type = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

// Spacing is in px, as on a phone, so that large text does not lose its room to larger padding.
const spacingInPx = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([name, size]) => [
    name,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    // Or `shadow-card` would also mean a shadow of the card's colour, white.
    boxShadowColor: {},
    fontSize: {
      '2xs': type(11, 14),
      xs: type(12, 16),
      sm: type(14, 20),
      base: type(15, 22),
      input: '1rem',
      lg: type(17, 24),
      xl: type(18, 26),
      '2xl': type(22, 28),
      '3xl': type(28, 34),
      '4xl': type(36, 42),
    },
    extend: {
      fontFamily: Object.fromEntries(
        Object.entries(fonts).map(([weight, name]) => [weight, [name, 'sans-serif']]),
      ),
      padding: spacingInPx,
      margin: spacingInPx,
      gap: spacingInPx,
      screens: { tablet: `${widths.tablet}px`, desk: `${widths.desk}px` },
      borderRadius: { tag: '6px', input: '10px', card: '12px', panel: '16px' },
      maxWidth: { form: '45rem', wide: '75rem' },
      boxShadow: { card: '0px 1px 4px rgba(0, 0, 0, 0.08)', floating: '0px 4px 12px rgba(0, 0, 0, 0.12)' },
      elevation: { card: 1, floating: 6 },
      keyframes: { rise: { from: { transform: 'translateY(16px)' } } },
      animation: { rise: 'rise 140ms ease-out' },
    },
  },
};
