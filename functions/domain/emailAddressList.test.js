import { parseEmailAddressList } from './emailAddressList.js';

test.each([
  'ann@example.com, bo@example.com,',
  'ann@example.com;bo@example.com',
  'ann@example.com bo@example.com',
  ' Ann@Example.com\r\n\r\nmailto:bo@example.com',
  'Ann\tLee\tann@example.com\t555 0100\nBo\tNg\tbo@example.com\t',
  '"Lee, Ann","ann@example.com"\n"Ng, Bo","bo@example.com"',
  'Ann Lee <ann@example.com>, Bo <bo@example.com>',
  'Lee, Ann <ann@example.com>; Ng, Bo <bo@example.com>',
  '“Lee, Ann” <ann@example.com>, "bo@example.com" <bo@example.com>',
  'Ann Lee ann@example.com\nBo (bo@example.com)',
])('reads both addresses of %j', text => {
  expect(parseEmailAddressList(text)).toMatchObject([
    { status: 'valid', email: 'ann@example.com' },
    { status: 'valid', email: 'bo@example.com' },
  ]);
});

test('reads a quoted name that contains a comma', () => {
  expect(parseEmailAddressList('"Lee, Ann" <ann@example.com>')).toMatchObject([{ name: 'Lee, Ann' }]);
});

test.each(['joan@example', 'joan.example.com', 'joan lee@example.com', 'joan@@example.com'])(
  'retains %j as invalid beside a valid address',
  text => {
    expect(parseEmailAddressList(`ann@example.com, ${text}`)).toMatchObject([
      { status: 'valid' },
      { status: 'invalid', text },
    ]);
  },
);

test('retains a row without an address as invalid', () => {
  expect(parseEmailAddressList('Joan\tLee\t')).toEqual([{ status: 'invalid', text: 'Joan, Lee' }]);
});

test('marks a header row', () => {
  expect(parseEmailAddressList('Name\tE-mail address')).toMatchObject([{ status: 'header' }]);
});

test('marks a repeated address as a duplicate', () => {
  expect(parseEmailAddressList('ann@example.com\nAnn <ANN@example.com>')).toMatchObject([
    { status: 'valid' },
    { status: 'duplicate' },
  ]);
});
