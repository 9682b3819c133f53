const path = require('node:path');

const { lightColors, getColorVariable } = require('./src/shared/styles/colors');

module.exports = {
  content: [
    path.join(__dirname, 'src/**/*.tsx'),
    path.join(__dirname, 'dev/{browser,panel}/**/*.tsx'),
  ],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(lightColors).map((name) => [name, `var(${getColorVariable(name)})`]),
      ),
    },
    extend: { borderRadius: { tile: '14px', card: '20px', hero: '24px', sheet: '32px' } },
  },
  // Toggling one of these classes remounts a native view. Use `shadows` and Reanimated instead.
  corePlugins: {
    animation: false,
    boxShadow: false,
    ringWidth: false,
    rotate: false,
    scale: false,
    transform: false,
    transitionProperty: false,
    translate: false,
  },
};
