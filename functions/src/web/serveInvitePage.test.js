import { once } from 'node:events';
import { createServer } from 'node:http';

import { serveInvitePage } from './appLinkPages.js';

const services = {
  getWebBaseUrl: () => 'https://example.com/web',
  getStoreUrls: () => ({ appStoreUrl: 'https://example.com/app-store', playStoreUrl: '' }),
};
const httpServer = createServer((request, response) => serveInvitePage(services, request, response));

beforeAll(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(httpServer.close(), 'close'));

async function fetchPage(path) {
  const response = await fetch(`http://127.0.0.1:${httpServer.address().port}${path}`);
  return { status: response.status, headers: response.headers, html: await response.text() };
}

test.each([
  '/K7QM4XPD',
  '/invite/K7QM4XPD',
  '/k7qm4xpd/',
  '/K7QM%204XPD',
  '/K7QM4XPD.',
  '/K7QM4XPD?from=a/b',
])('%s shows the code and opens the app', async path => {
  const { status, html } = await fetchPage(path);

  expect(status).toBe(200);
  expect(html).toContain('>K7QM 4XPD<');
  expect(html).toContain('<a href="courtfolk://invite/K7QM4XPD">Open in Courtfolk</a>');
});

test.each(['/', '/invite', '/K7QM4', '/%E0%A4%A'])('%s says that the link is incomplete', async path => {
  const { status, html } = await fetchPage(path);

  expect(status).toBe(404);
  expect(html).toContain('This link isn&#39;t complete');
});

test('repeats nothing from the path except the code', async () => {
  const { html } = await fetchPage(`/${encodeURIComponent('<marquee> K7QM4XPD')}`);

  expect(html).not.toContain('marquee');
});

test('keeps the code out of search engines and referrers', async () => {
  const { headers } = await fetchPage('/K7QM4XPD');

  expect(headers.get('X-Robots-Tag')).toBe('noindex');
  expect(headers.get('Referrer-Policy')).toBe('no-referrer');
});

test('links to each store that has an address', async () => {
  const { html } = await fetchPage('/K7QM4XPD');

  expect(html.match(/>(App Store|Google Play)</g)).toEqual(['>App Store<']);
});
