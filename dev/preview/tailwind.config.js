const config = require('../../tailwind.config');

const { colors } = config.theme;

// In a browser, Tailwind's reset gives placeholders the colour `gray.400`.
module.exports = {
  ...config,
  theme: { ...config.theme, colors: { ...colors, gray: { 400: colors.muted } } },
};
