// Pages that only open the app. They read no data, so they reveal nothing, not even whether their subject exists.

import { basename } from 'node:path/posix';
import { unescape } from 'node:querystring';

import {
  buildContinueSeriesDeepLink,
  buildInviteDeepLink,
  buildMembersDeepLink,
  buildPollDeepLink,
  buildSessionDeepLink,
  documentIdSchema,
  formatInviteCode,
  parseInviteCode,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { buildMessagePage, PAGE_HEADERS, renderPage } from './pages.js';

function buildAppLinkPage(title, ids, buildDeepLink) {
  if (!ids.every(id => documentIdSchema.isValidSync(id))) {
    throw createRejection('invalid-link', 'the path must hold document ids');
  }
  return buildMessagePage(title, ['Only members of the group can see it, in the Courtfolk app.'], {
    appLink: buildDeepLink(...ids),
  });
}

export function showSessionLinkPage(context, { params }) {
  return buildAppLinkPage('Open this session', [params.groupId, params.sessionId], buildSessionDeepLink);
}

export function showContinueLinkPage(context, { params }) {
  return buildAppLinkPage(
    'Continue your weekly sessions',
    [params.groupId, params.sessionId],
    buildContinueSeriesDeepLink,
  );
}

export function showPollLinkPage(context, { params }) {
  return buildAppLinkPage('Pick the day', [params.groupId, params.pollId], buildPollDeepLink);
}

export function showMembersLinkPage(context, { params }) {
  return buildAppLinkPage('See who asked to join', [params.groupId], buildMembersDeepLink);
}

function buildInvitePage({ getStoreUrls }, code) {
  const { appStoreUrl, playStoreUrl } = getStoreUrls();
  const storeLinks = [
    { label: 'App Store', url: appStoreUrl },
    { label: 'Google Play', url: playStoreUrl },
  ];
  if (code === null) {
    const text = 'Ask whoever invited you to send it again, or enter their 8-character code in Courtfolk.';
    return buildMessagePage("This link isn't complete", [text], { statusCode: 404 });
  }
  return buildMessagePage(
    "You're invited to play",
    ['Ask to join the group in Courtfolk, and an admin will let you in.'],
    {
      storeLinks: storeLinks.filter(({ url }) => url),
      inviteCode: formatInviteCode(code),
      appLink: buildInviteDeepLink(code),
      footnote:
        "Don't have the app yet? Install Courtfolk on your phone, tap Join with code and enter this code.",
    },
  );
}

/** The `invite` function, which serves `/invite/<code>`. */
export function serveInvitePage(services, request, response) {
  const [path] = request.url.split('?');
  const {
    template,
    model,
    statusCode = 200,
  } = buildInvitePage(services, parseInviteCode(unescape(basename(path))));
  response.writeHead(statusCode, PAGE_HEADERS);
  response.end(renderPage(services, { template, model }));
}
