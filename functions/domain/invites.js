import { normalizeAsciiText, removeCodeSeparators } from './text.js';
import { DAY_MS } from './timeUnits.js';

/** Omits 0, O, 1, I and L, which are easy to misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_MS = 7 * DAY_MS;

const HALF_CODE = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}}`;
const CODE = `(${HALF_CODE}[ -]?${HALF_CODE})`;
const BARE_CODE_PATTERN = new RegExp(`^\\W*${CODE}\\W*$`, 'i');
const LINKED_CODE_PATTERN = new RegExp(`invite(?:/|%2F)${CODE}\\b`, 'gi');
const LABELLED_CODE_PATTERN = new RegExp(`\\bcode(?: is)?\\W+${CODE}\\b`, 'gi');
const UPPER_CASE_CODE_PATTERN = new RegExp(`\\b${CODE}\\b`, 'g');

function findCodes(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

/** Returns the invite code in a typed code, a link or a pasted message, or null if there is none. */
export function parseInviteCode(input) {
  const text = normalizeAsciiText(input);
  const upperCaseCodes = findCodes(text, UPPER_CASE_CODE_PATTERN);
  // The last match wins, because a shared message starts with a group name that can contain anything.
  const code =
    removeCodeSeparators(text).match(BARE_CODE_PATTERN)?.[1] ??
    findCodes(text, LINKED_CODE_PATTERN).pop() ??
    findCodes(text, LABELLED_CODE_PATTERN).pop() ??
    (upperCaseCodes.length === 1 ? upperCaseCodes[0] : null);
  return code && removeCodeSeparators(code).toUpperCase();
}

/** Returns "K7QM 4XPD" for "K7QM4XPD". */
export function formatInviteCode(code) {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

export function formatInviteMessage({ groupName, code, inviteUrl }) {
  return `Join ${groupName} on Courtfolk:\n${inviteUrl}\n\nOr enter this code: ${formatInviteCode(code)}`;
}
