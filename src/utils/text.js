const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /\p{L}/u;
// Hangul fillers and the blank Braille pattern are letters and symbols that draw nothing.
const VISIBLE_CHARACTER_PATTERN = /[^\p{Cc}\p{Cf}\p{Mn}\p{Z}\u115F\u1160\u2800\u3164\uFFA0]/u;
// The server's whitespace. Unlike String.trim's, it has U+001C to U+001F and U+0085, and no U+FEFF.
const TRIMMED_TEXT_PATTERN = /[^\p{Z}\t-\r\x1C-\x1F\x85](?:.*[^\p{Z}\t-\r\x1C-\x1F\x85])?/su;

/** Trims `text`. Text that holds only whitespace and invisible marks becomes empty. */
export function normalizeText(text) {
  return VISIBLE_CHARACTER_PATTERN.test(text) ? text.match(TRIMMED_TEXT_PATTERN)[0] : '';
}

/** Counts Unicode code points after normalizing, as the server does. */
export function getTextLength(text) {
  return Array.from(normalizeText(text)).length;
}

/** Returns 'rtl' or 'ltr' from the first letter of `text`, or null when it has no letter. */
export function getTextDirection(text) {
  const firstLetter = text.match(LETTER_PATTERN)?.[0];
  if (!firstLetter) {
    return null;
  }
  return RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Wraps `text` in bidi isolates so that it cannot reorder the sentence around it. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

export function getInitials(displayName) {
  const initials = displayName.split(/\s+/).flatMap((word) => word.match(LETTER_PATTERN) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
