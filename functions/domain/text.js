// Control characters other than tab and line breaks, soft hyphen, zero-width space, bidirectional
// overrides and byte order mark. Joiners (U+200C, U+200D) stay: emoji and Persian need them.
const NON_PRINTING_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Captures a complete pair. Half of one, left by a truncated emoji, cannot be stored as UTF-8.
const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const BLANK_PATTERN = /^(\u034f|[\ufe00-\ufe0f]|[\s\u115f\u1160\u200c-\u200f\u2800\u3164\uffa0])*$/;
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u2028\u2029]/g;
const DIRECTION_MARK_PATTERN = /[\u200e\u200f]/g;
const CODE_SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const WRAPPING_PUNCTUATION_PATTERN = /^[\s"'‘“(]+|[\s"'”).,;]{1,8}$/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Letters and punctuation that Unicode decomposition leaves distinct from what people type. */
const SEARCH_EQUIVALENTS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };

export function countCharacters(text) {
  return Array.from(text).length;
}

export function normalizeMultilineText(text) {
  const printableText = text
    .replace(NON_PRINTING_PATTERN, '')
    .replace(SURROGATE_PATTERN, '$1')
    .normalize('NFC');
  return BLANK_PATTERN.test(printableText) ? '' : printableText.replace(LINE_BREAK_PATTERN, '\n').trim();
}

export function normalizeSingleLineText(text) {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** For values that are ASCII by definition: maps full-width characters and Arabic digits to ASCII. */
export function normalizeAsciiText(text) {
  return normalizeSingleLineText(text.normalize('NFKC').replace(DIRECTION_MARK_PATTERN, '')).replace(
    ARABIC_DIGIT_PATTERN,
    // Both digit blocks start at a multiple of 16.
    digit => String(digit.charCodeAt(0) % 16),
  );
}

/** Removes the spaces and hyphens that people type or paste inside a sign-in or invite code. */
export function removeCodeSeparators(text) {
  return normalizeAsciiText(text).replace(CODE_SEPARATOR_PATTERN, '');
}

/** Accepts a bare address, `Name <address>`, `mailto:address`, and the punctuation of a sentence around it. */
export function normalizeEmail(text) {
  const lowerCaseText = normalizeAsciiText(text).toLowerCase();
  const address = lowerCaseText.match(/^[^<>]*<([^<>]+)>$/)?.[1] ?? lowerCaseText;
  return address
    .replace(/’/g, "'")
    .replace(WRAPPING_PUNCTUATION_PATTERN, '')
    .replace(/^mailto: ?/, '');
}

/** Returns `text` without case or accents, for substring search. */
export function normalizeSearchText(text) {
  const unaccentedText = normalizeSingleLineText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '');
  return Array.from(unaccentedText, character => SEARCH_EQUIVALENTS[character] ?? character).join('');
}

/** Returns "1 member" or "1,000 members". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}
