import { readFileSync } from 'node:fs';

import { MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '../../domain/index.js';
import { buildMessagePage, markdown, readCurrentTerms } from './pages.js';

// The file lives in functions/, because a deployment uploads nothing else. The one at the root links to it.
const PRIVACY_TEXT = readFileSync(new URL('../../PRIVACY.md', import.meta.url), 'utf8');

const SUPPORT_TEXT = `
## No sign-in code?

Look in your spam folder, then ask for a new code. A code lasts ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.

## Joining a group

Groups are private. Ask one of its admins for a code or an invitation by email.

## Too many emails?

Every email about a group has a link that stops them. You can also choose them in Settings in the app.

## Abuse

Report a message, a session or a person in the app, or write to us. You can also block a person there.
`;

function buildDocumentPage({ getOperatorName, getSupportEmailAddress }, title, html) {
  const model = {
    title,
    html,
    operatorName: getOperatorName(),
    supportEmailAddress: getSupportEmailAddress(),
  };
  return { template: 'documentPage', model };
}

export function showPrivacyPage(context) {
  return buildDocumentPage(context, 'Privacy policy', markdown.render(PRIVACY_TEXT));
}

export function showSupportPage(context) {
  return buildDocumentPage(context, 'Support', markdown.render(SUPPORT_TEXT));
}

export async function showTermsPage(context) {
  const terms = await readCurrentTerms(context);
  return terms === null
    ? buildMessagePage('No terms yet', ["They haven't been published."], { statusCode: 404 })
    : buildDocumentPage(context, `Terms, version ${terms.version}`, terms.html);
}
