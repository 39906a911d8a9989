import {
  getInitials,
  getTextDirection,
  getTextLength,
  isolateText,
  normalizeText,
} from '../../src/utils/text';

test.each([
  ['spaces', ' \t\n\u00A0\u3000'],
  ['direction marks', '\u200E\u200F\u202B'],
  ['control characters', '\u0001\u007F'],
  ['combining marks', '\u05B8\uFE0F'],
  ['blank letters and symbols', '\u115F\u1160\u2800\u3164\uFFA0'],
])('normalizeText empties text of only %s', (_description, text) => {
  expect(normalizeText(text)).toBe('');
});

test('normalizeText keeps inner whitespace', () => {
  expect(normalizeText('\n one\n\ntwo  three ')).toBe('one\n\ntwo  three');
});

test.each([
  ['one letter', ' a ', 1],
  ['an emoji', 'hi😀', 3],
  ['a joined emoji', '👩\u200D🔧', 3],
  ['Hebrew vowel points', 'ש\u05B8\u05C1', 3],
  ['separators that the server trims', '\u0085\u001Cab\u001F', 2],
  ['a byte order mark, which the server keeps', '\uFEFFab', 3],
])('getTextLength counts the code points of %s', (_description, text, expectedLength) => {
  expect(getTextLength(text)).toBe(expectedLength);
});

test.each([
  ['צריך מברג Phillips קטן', 'rtl'],
  ['IKEA ספה', 'ltr'],
  ['17:00 בערב', 'rtl'],
  ['😀 مرحبا', 'rtl'],
  ['Привет', 'ltr'],
  ['17:00 👍', null],
])('getTextDirection of "%s" is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

test('isolateText wraps the text in bidi isolates', () => {
  expect(isolateText('דנה')).toBe('\u2068דנה\u2069');
});

test.each([
  ['dana levi cohen', 'DL'],
  ['דנה ל.', 'דל'],
  ['😀 (Avi)', 'A'],
  ['42', ''],
])('getInitials of "%s" is "%s"', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
