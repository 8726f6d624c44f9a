const path = require('node:path');

const palettes = require('./src/constants/palettes.json');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev entries load this file from their own directories.
  content: [path.join(__dirname, 'src/components/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    // Each weight is its own font file, so a weight is chosen by family.
    fontWeight: {},
    // Under `extend`, because NativeWind's preset sets `serif` there and would otherwise win.
    extend: {
      fontFamily: {
        regular: 'Geist_400Regular',
        medium: 'Geist_500Medium',
        semibold: 'Geist_600SemiBold',
        bold: 'Geist_700Bold',
        serif: 'Lora_400Regular_Italic',
      },
    },
  },
};
