import { normalizeAsciiText, removeCodeSeparators } from './text.js';
import { DAY_MS } from './timeUnits.js';

/** Omits 0, O, 1, I and L, which are easy to misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_MS = 7 * DAY_MS;

const HALF_CODE = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}}`;
const CODE = `(${HALF_CODE}[ \u2010-\u2015-]{0,3}${HALF_CODE})`;
const BARE_CODE_PATTERN = new RegExp(`^\\W*${CODE}\\W*$`, 'gi');
const LINKED_CODE_PATTERN = new RegExp(`invite(?:/|%2F)${CODE}\\b`, 'gi');
// The lookahead finds overlapping candidates, such as both in "here K7QM 4XPD".
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b(?=${CODE}\\b)`, 'gi');

function splitCode(code) {
  return [code.slice(0, INVITE_CODE_LENGTH / 2), code.slice(INVITE_CODE_LENGTH / 2)];
}

/** True for every generated code, which tells it from words such as "Thursday" or "next week". */
export function hasDigitInEachHalf(code) {
  return splitCode(code).every(half => /\d/.test(half));
}

function findCodes(text, pattern) {
  return Array.from(text.matchAll(pattern), match => removeCodeSeparators(match[1]).toUpperCase());
}

/** Returns the invite code in a typed code, a link or a pasted message, or null if there is not exactly one. */
export function parseInviteCode(input) {
  const text = normalizeAsciiText(input);
  const [bareCode] = findCodes(removeCodeSeparators(text), BARE_CODE_PATTERN);
  // The last link wins, because a shared message starts with a group name that can contain anything.
  const linkedCode = findCodes(text, LINKED_CODE_PATTERN).pop();
  const embeddedCodes = [...new Set(findCodes(text, EMBEDDED_CODE_PATTERN))].filter(hasDigitInEachHalf);
  return bareCode ?? linkedCode ?? (embeddedCodes.length === 1 ? embeddedCodes[0] : null);
}

/** Returns "K7QM 4XPD" for "K7QM4XPD". */
export function formatInviteCode(code) {
  return splitCode(code).join(' ');
}

export function formatInviteMessage({ groupName, code, inviteUrl }) {
  return `Join ${groupName} on Courtfolk:\n${inviteUrl}\n\nOr enter this code: ${formatInviteCode(code)}`;
}
