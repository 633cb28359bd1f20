import { once } from 'node:events';

import express from 'express';

import { WEB_BASE_URL } from './setUpTestServer.js';

/** Serves the `web` function of `server` on a free loopback port, behind Cloud Functions' body parser. */
export function setUpWebServer(server) {
  let httpServer;

  beforeAll(async () => {
    const app = express().use(express.urlencoded({ extended: true }));
    app.use('/web', (request, response) => server.functions.web(request, response));
    httpServer = app.listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
  });
  afterAll(() => {
    httpServer.closeAllConnections();
    return once(httpServer.close(), 'close');
  });

  /** Requests the path of `url`, and returns `{ status, headers, text }`. It follows no redirect. */
  async function requestPage(url, options) {
    const { pathname, search } = new URL(url);
    const localUrl = `http://127.0.0.1:${httpServer.address().port}${pathname}${search}`;
    const response = await fetch(localUrl, { redirect: 'manual', ...options });
    return { status: response.status, headers: response.headers, text: await response.text() };
  }

  return {
    requestPage,
    postForm: (url, fields) => requestPage(url, { method: 'POST', body: new URLSearchParams(fields) }),
  };
}

/** Returns the latest link of `purpose`, such as 'rsvp', that was emailed to `address`, without its query. */
export function findEmailLink({ mailer }, address, purpose) {
  const { text } = mailer.emails.findLast(
    email => email.to === address && email.text.includes(`/${purpose}/`),
  );
  return text.match(new RegExp(`${WEB_BASE_URL}/${purpose}/[\\w.-]+`))[0];
}

/** Asserts that `page` has `status` and names neither the seeded group nor its venue. */
export function expectNoGroupData(page, status) {
  expect(page.status).toBe(status);
  expect(page.text).not.toMatch(/Tuesday Smash|Harbour Club/);
}
