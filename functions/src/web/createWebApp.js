import { createRequire } from 'node:module';

import express from 'express';

import { renderCalendarFeed } from '../calendar/calendarFeed.js';
import { createRejection } from '../callables/createRejection.js';
import { verifyLinkToken } from '../links/signedLinks.js';
import { createSetRsvpHandler } from '../rsvps/createSetRsvpHandler.js';
import { downloadSessionFile, showAnswerPage, submitAnswerPage } from './answerPage.js';
import {
  showContinueLinkPage,
  showMembersLinkPage,
  showPollLinkPage,
  showSessionLinkPage,
} from './appLinkPages.js';
import { showDeleteAccountPage, submitDeleteAccountPage } from './deleteAccountPage.js';
import { buildErrorPage } from './errorPages.js';
import { showJoinPage, submitJoinPage } from './joinPage.js';
import { showLeavePage, submitLeavePage } from './leavePage.js';
import { PAGE_HEADERS, renderPage } from './pages.js';
import { showPrivacyPage, showSupportPage, showTermsPage } from './policyPages.js';
import { showPollPage, submitPollPage } from './pollPage.js';
import { showUnsubscribePage, submitUnsubscribePage } from './unsubscribePage.js';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/outfit/files/outfit-latin-wght-normal.woff2',
);

async function showCalendarFeed(context, { token }) {
  return { calendar: await renderCalendarFeed(context, verifyLinkToken(context, 'calendar', token)) };
}

function rejectUnknownPath() {
  throw createRejection('invalid-link', 'no page has this path');
}

/** Mail scanners follow every link, so a `get` handler, which also answers HEAD, never writes. */
const ROUTES = {
  '/rsvp/:token': { get: showAnswerPage, post: submitAnswerPage },
  '/rsvp/:token/session.ics': { get: downloadSessionFile },
  '/poll/:token': { get: showPollPage, post: submitPollPage },
  '/polls/:groupId/:pollId': { get: showPollLinkPage },
  '/join/:token': { get: showJoinPage, post: submitJoinPage },
  '/unsubscribe/:token': { get: showUnsubscribePage, post: submitUnsubscribePage },
  '/leave/:token': { get: showLeavePage, post: submitLeavePage },
  '/calendar/:token.ics': { get: showCalendarFeed },
  '/session/:groupId/:sessionId': { get: showSessionLinkPage },
  '/session/:groupId/:sessionId/continue': { get: showContinueLinkPage },
  '/privacy': { get: showPrivacyPage },
  '/terms': { get: showTermsPage },
  '/support': { get: showSupportPage },
  '/delete-account': { get: showDeleteAccountPage, post: submitDeleteAccountPage },
  '/members/:groupId': { get: showMembersLinkPage },
};

function sendResult(
  services,
  response,
  { template, model, statusCode = 200, redirectUrl, calendar, fileName },
) {
  response.set(PAGE_HEADERS);
  if (redirectUrl) {
    response.redirect(303, redirectUrl);
  } else if (calendar) {
    response.attachment(fileName ?? 'courtfolk.ics').send(calendar);
  } else {
    response.status(statusCode).send(renderPage(services, { template, model }));
  }
}

/** Returns the request handler of the `web` function. pages.js describes a route's handler. */
export function createWebApp(services) {
  const setRsvp = createSetRsvpHandler(services);

  function createRoute(handlePage) {
    return async (request, response) => {
      const { params, query, body = {} } = request;
      const context = { ...services, setRsvp, rawRequest: request, currentTime: services.getCurrentTime() };
      sendResult(
        services,
        response,
        await handlePage(context, { token: params.token, params, query, body: { ...body } }),
      );
    };
  }

  const app = express().disable('x-powered-by').disable('etag');
  app.get('/outfit.woff2', (request, response) =>
    response.sendFile(FONT_PATH, { maxAge: '30d', dotfiles: 'allow' }),
  );
  for (const [path, handlersByMethod] of Object.entries(ROUTES)) {
    Object.entries(handlersByMethod).forEach(([method, handlePage]) =>
      app[method](path, createRoute(handlePage)),
    );
  }
  app.use(createRoute(rejectUnknownPath));
  // Express recognizes an error handler by its four parameters. A URIError comes from a malformed path.
  app.use((error, request, response, next) => {
    const pageError = error instanceof URIError ? createRejection('invalid-link', error.message) : error;
    sendResult(services, response, buildErrorPage(services, pageError));
  });
  return app;
}
