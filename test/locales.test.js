import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listSourceMatches } from './support/sourceFiles';

const LOCALES_DIRECTORY = path.join(__dirname, '../assets/locales');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|other)$/;
const PLURAL_CATEGORIES = { en: ['one', 'other'], he: ['one', 'two', 'other'] };

function listFileNames(language) {
  return readdirSync(path.join(LOCALES_DIRECTORY, language)).filter((name) =>
    name.endsWith('.json'),
  );
}

function readLocaleFile(language, fileName) {
  return JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, language, fileName), 'utf8'));
}

/** Returns `[dottedKey, text]` for each string in `node`. */
function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

/** Maps each key to the set of its placeholder names. Plural forms count as one key. */
function getPlaceholdersByKey(language, fileName) {
  const placeholdersByKey = {};
  for (const [key, text] of listEntries(readLocaleFile(language, fileName))) {
    const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
    placeholdersByKey[baseKey] ??= new Set();
    for (const [, name] of text.matchAll(/{{(\w+)/g)) {
      placeholdersByKey[baseKey].add(name);
    }
  }
  return placeholdersByKey;
}

test('both languages have the same files', () => {
  expect(listFileNames('he')).toEqual(listFileNames('en'));
});

test.each(listFileNames('en'))(
  '%s has the same keys and placeholders in both languages',
  (fileName) => {
    expect(getPlaceholdersByKey('he', fileName)).toEqual(getPlaceholdersByKey('en', fileName));
  },
);

test('every literal key that src passes to t() exists', () => {
  const definedKeys = listFileNames('en').flatMap((fileName) =>
    Object.keys(getPlaceholdersByKey('en', fileName)),
  );

  const usedKeys = listSourceMatches('src', /\bt\(\s*'([^']+)'/g);

  expect(usedKeys).toContain('actions.retry');
  expect(usedKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

describe.each(['en', 'he'])('%s', (language) => {
  const files = listFileNames(language).map((fileName) => readLocaleFile(language, fileName));

  test('no two files share a top-level key', () => {
    const keys = files.flatMap(Object.keys);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  test('each plural has every form of the language', () => {
    const keys = files.flatMap((file) => listEntries(file)).map(([key]) => key);
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX_PATTERN.test(key))
      .flatMap((key) =>
        PLURAL_CATEGORIES[language].map((category) =>
          key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
        ),
      );

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});
