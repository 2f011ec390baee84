const defaultTheme = require('tailwindcss/defaultTheme');

const palettes = require('./src/theme/palettes.json');

const colorTokens = Object.keys(palettes[0].dark);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Tailwind reads a regular expression's character set as a class, which fails a native bundle.
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // React Native 0.88 drops the percentage basis of Tailwind's `flex: 1 1 0%`.
    flex: { ...defaultTheme.flex, 1: '1 1 0px' },
    colors: {
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--${token})`])),
      black: '#000000',
      scrim: 'rgba(0, 0, 0, 0.7)',
      transparent: 'transparent',
    },
    borderRadius: {
      none: '0px',
      badge: '5px',
      thumbnail: '8px',
      still: '10px',
      poster: '14px',
      card: '18px',
      sheet: '28px',
      full: '9999px',
    },
  },
  plugins: [
    // Gives every `rounded-*` class iOS's continuous corners.
    ({ matchUtilities, theme }) =>
      matchUtilities(
        { rounded: () => ({ '-rn-border-curve': 'continuous' }) },
        { values: theme('borderRadius') }
      ),
  ],
};
