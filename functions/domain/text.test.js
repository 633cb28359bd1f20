import {
  formatCount,
  normalizeEmail,
  normalizeMultilineText,
  normalizeSearchText,
  normalizeSingleLineText,
  removeCodeSeparators,
} from './text.js';

test.each([
  ['trims and collapses white space', '  Maya \t\n Chen\u00a0', 'Maya Chen'],
  ['composes accents', 'Jose\u0301', 'Jos\u00e9'],
  ['removes control characters and direction overrides', 'Ma\u0000ya\u202e', 'Maya'],
  ['keeps the joiners of an emoji', '👩‍👩‍👧', '👩‍👩‍👧'],
  ['keeps a Persian non-joiner', 'علی\u200cرضا', 'علی\u200cرضا'],
  ['treats invisible text as empty', '\u200b\u200d\u3164 ', ''],
])('normalizeSingleLineText %s', (description, input, expected) => {
  expect(normalizeSingleLineText(input)).toBe(expected);
});

test('normalizeMultilineText keeps inner line breaks as line feeds', () => {
  expect(normalizeMultilineText('\nCourt 3\r\n\r\nGate code 42\r')).toBe('Court 3\n\nGate code 42');
});

test.each(['482 913', '482-913', '482–913', ' 482913\n', '４８２９１３', '٤٨٢٩١٣', '۴۸۲۹۱۳'])(
  'removeCodeSeparators reads %j as 482913',
  input => {
    expect(removeCodeSeparators(input)).toBe('482913');
  },
);

test.each([
  ' Maya@Example.COM\n',
  'Maya Chen <maya@example.com>',
  'mailto:maya@example.com',
  'maya@example.com.',
  '“maya@example.com”,',
  'maya＠example．com',
  '\u200emaya@example.com\u200b',
])('normalizeEmail reads %j as maya@example.com', input => {
  expect(normalizeEmail(input)).toBe('maya@example.com');
});

test.each([
  ['José Müller', 'jose muller'],
  ['Søren Łukasz', 'soren lukasz'],
  ['O’Brien', "o'brien"],
  ['İpek Işık', 'ipek isik'],
  ['陈美', '陈美'],
])('normalizeSearchText maps %s to %s', (input, expected) => {
  expect(normalizeSearchText(input)).toBe(expected);
});

test.each([
  [0, '0 members'],
  [1, '1 member'],
  [2, '2 members'],
])('formatCount writes %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'member')).toBe(expected);
});
