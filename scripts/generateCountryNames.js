// Hermes has no Intl.DisplayNames, so the country selector's names are generated from Node's.
// The names come from the Unicode CLDR, under the Unicode License.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { getCountries } = require('libphonenumber-js');

for (const language of ['en', 'he']) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  const entries = getCountries()
    .map((countryCode) => [countryCode, displayNames.of(countryCode)])
    .sort(([, firstName], [, secondName]) => firstName.localeCompare(secondName, language));

  const outputPath = path.join(__dirname, `../assets/locales/${language}/countryNames.json`);
  writeFileSync(outputPath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}
