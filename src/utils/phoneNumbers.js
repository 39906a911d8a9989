import { parseIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const NO_BREAK_SPACE = '\u00A0';

// parseIncompletePhoneNumber drops punctuation and the direction marks of a pasted contact.
function parsePhoneText(text, countryCode) {
  return parsePhoneNumberFromString(parseIncompletePhoneNumber(text), countryCode);
}

/** Returns null when the length is impossible. The server checks the number's type and region. */
export function toPhoneE164(text, countryCode) {
  const phoneNumber = parsePhoneText(text, countryCode);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Returns `{countryCode, text}` for a complete number that starts with "+", else null. */
export function splitInternationalNumber(text) {
  const phoneNumber = parsePhoneText(text);
  if (!phoneNumber?.country || !phoneNumber.isValid()) {
    return null;
  }
  const prefix = `+${phoneNumber.countryCallingCode} `;
  return {
    countryCode: phoneNumber.country,
    text: phoneNumber.formatInternational().slice(prefix.length),
  };
}

/** Formats as "+972 50 234 5678", with spaces that do not wrap. */
export function formatPhoneNumber(phoneE164) {
  return parsePhoneText(phoneE164).formatInternational().replaceAll(' ', NO_BREAK_SPACE);
}
