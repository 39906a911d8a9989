import {
  formatPhoneNumber,
  splitInternationalNumber,
  toPhoneE164,
} from '../../src/utils/phoneNumbers';

test.each([
  '050-234-5678',
  '50 234 5678',
  '(050) 234.5678',
  '+972 050 2345678',
  '+972 (0) 50-234-5678',
  '972502345678',
  '00972502345678',
  '\u202A+972\u00A050\u2011234\u20115678\u202C',
  '050\u200F-234\u200E-5678',
  '٠٥٠٢٣٤٥٦٧٨',
  'tel:+972502345678',
])('toPhoneE164 normalizes %j', (text) => {
  expect(toPhoneE164(text, 'IL')).toBe('+972502345678');
});

test.each(['', 'Dana', '050-23', '+', '0502345678 0502345678'])(
  'toPhoneE164 refuses %j',
  (text) => {
    expect(toPhoneE164(text, 'IL')).toBeNull();
  },
);

test('toPhoneE164 prefers a typed calling code to the selected country', () => {
  expect(toPhoneE164('+44 7400 123456', 'IL')).toBe('+447400123456');
});

test('splitInternationalNumber separates the country from the rest', () => {
  expect(splitInternationalNumber('+972502345678')).toEqual({
    countryCode: 'IL',
    text: '50 234 5678',
  });
});

test.each(['+972 50', '0502345678'])('splitInternationalNumber ignores %j', (text) => {
  expect(splitInternationalNumber(text)).toBeNull();
});

test('formatPhoneNumber groups the digits with no-break spaces', () => {
  expect(formatPhoneNumber('+972502345678')).toBe('+972\u00A050\u00A0234\u00A05678');
});
