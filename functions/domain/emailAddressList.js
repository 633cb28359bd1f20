import addressParser from 'email-addresses';

import { emailSchema } from './fieldSchemas.js';
import { normalizeSingleLineText } from './text.js';

// A separator inside double quotes belongs to the cell.
const CELL_PATTERN = /(?:["“][^"”]*["”]|[^,;\t])+/g;
// An address with the words before it, or the words after the last address.
const SEGMENT_PATTERN = /[^@]*@\S*|[^@]+/g;
const DOMAIN_PATTERN = /\S\.[a-z]{2,}/;
const HEADER_CELL_PATTERN = /^e-?mail\b|\be-?mails?( address(es)?)?$/i;

function removeQuotes(text) {
  return text.replace(/["“”]/g, '').trim();
}

/** Also true for a mistyped address, which must not pass as a name. */
function isAddressLike(text) {
  return text.includes('@') || DOMAIN_PATTERN.test(text);
}

function buildEntry(text, address = '', name = '') {
  return emailSchema.isValidSync(address)
    ? { status: 'valid', text, name: removeQuotes(name), email: emailSchema.cast(address) }
    : { status: 'invalid', text };
}

function parseSegment(text) {
  const words = removeQuotes(text).split(' ');
  const address = words.pop();
  // "ann lee@example.com" can be one address with a stray space.
  const isAmbiguous = words.length === 1 && !words[0].endsWith(':') && !/^[<(]/.test(address);
  const name = words.join(' ');
  return isAmbiguous || isAddressLike(name) ? buildEntry(text) : buildEntry(text, address, name);
}

function parseCell(cell) {
  const mailbox = addressParser.parseOneAddress({ input: cell, rfc6532: true });
  if (mailbox?.address) {
    return [buildEntry(cell, mailbox.address, mailbox.name ?? '')];
  }
  const segments = cell.match(SEGMENT_PATTERN).map(segment => segment.trim());
  return segments.map(parseSegment);
}

/** Reads one person's row: the cells that are not addresses describe its first address. */
function parseRow(cells) {
  const [firstEntry, ...otherEntries] = cells.filter(isAddressLike).flatMap(parseCell);
  const nameCells = cells.filter(cell => !isAddressLike(cell));
  const name = removeQuotes([firstEntry.name, ...nameCells].filter(Boolean).join(' '));
  const text = otherEntries.length === 0 ? cells.join(', ') : [...nameCells, firstEntry.text].join(', ');
  return [{ ...firstEntry, name, text }, ...otherEntries];
}

/** Reads several people on one line, where an unquoted `Last, First <address>` spans two cells. */
function parseList(cells) {
  const isNamePrefix = index => !isAddressLike(cells[index]) && /^[^<"]+</.test(cells[index + 1] ?? '');
  return cells.flatMap((cell, index) => {
    if (isNamePrefix(index)) {
      return [];
    }
    return index > 0 && isNamePrefix(index - 1) ? parseRow([cells[index - 1], cell]) : parseCell(cell);
  });
}

function parseLine(line) {
  const cells = (line.match(CELL_PATTERN) ?? []).map(normalizeSingleLineText).filter(removeQuotes);
  const addressCount = cells.filter(isAddressLike).length;
  if (cells.length === 0) {
    return [];
  }
  if (addressCount === 0) {
    const isHeader = cells.some(cell => HEADER_CELL_PATTERN.test(removeQuotes(cell)));
    return [{ status: isHeader ? 'header' : 'invalid', text: cells.join(', ') }];
  }
  return addressCount === 1 || line.includes('\t') ? parseRow(cells) : parseList(cells);
}

/**
 * Returns the entries of a typed or pasted list in order, as `{ status, text, name, email }`. `status` is
 * 'valid', 'duplicate', 'header' or 'invalid', and only the first two have an `email`. `text` is the input.
 */
export function parseEmailAddressList(listText) {
  const seenEmails = new Set();
  return listText
    .split(/[\r\n\u2028]+/)
    .flatMap(parseLine)
    .map(entry => {
      const isDuplicate = entry.status === 'valid' && seenEmails.has(entry.email);
      seenEmails.add(entry.email);
      return isDuplicate ? { ...entry, status: 'duplicate' } : entry;
    });
}
