const colors = require('./src/constants/colors.json');

function createCssVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]),
  );
}

function addColorVariables({ addBase }) {
  addBase({
    ':root': createCssVariables(colors.light),
    '@media (prefers-color-scheme: dark)': { ':root': createCssVariables(colors.dark) },
  });
}

module.exports = {
  content: [`${__dirname}/src/**/*.jsx`, `${__dirname}/dev/*/*.jsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(colors.light).map((name) => [name, `var(--color-${name})`]),
      ),
    },
    // One family per weight: Android drops a custom font when fontWeight is set.
    fontFamily: {
      heebo: 'Heebo_400Regular',
      'heebo-medium': 'Heebo_500Medium',
      'heebo-bold': 'Heebo_700Bold',
    },
    fontSize: {
      display: ['30px', '36px'],
      title: ['24px', '30px'],
      heading: ['18px', '24px'],
      body: ['16px', '23px'],
      label: ['14px', '20px'],
      caption: ['12px', '16px'],
      // No line height: it shifts the text of a single-line TextInput on iOS.
      input: '16px',
    },
    extend: { borderRadius: { field: '16px', card: '20px', sheet: '28px' } },
  },
  plugins: [addColorVariables],
};
