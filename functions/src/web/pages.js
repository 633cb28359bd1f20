// A page handler takes `(context, { token, params, query, body })` and returns one of: a page
// `{ template, model, statusCode? }`, `{ redirectUrl }`, or a file `{ calendar, fileName? }`.

import MarkdownIt from 'markdown-it';

import { listPolicyLinks } from '../../domain/index.js';
import { queryLatestTerms } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import { renderTemplate } from '../templates/renderTemplate.js';

// Raw HTML in the Markdown is escaped, and an image would load from another host.
export const markdown = new MarkdownIt().disable('image');

export const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src 'self'; form-action 'self'; frame-ancestors 'none'",
  'Content-Type': 'text/html; charset=utf-8',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

export function renderPage({ getWebBaseUrl }, { template, model }) {
  const webBaseUrl = getWebBaseUrl();
  return renderTemplate(template, { ...model, webBaseUrl, policyLinks: listPolicyLinks(webBaseUrl) });
}

export function buildMessagePage(title, paragraphs, { statusCode, ...model } = {}) {
  return { template: 'messagePage', model: { title, paragraphs, ...model }, statusCode };
}

/** Returns the current terms as `{ version, html }`, or null if none are published. */
export async function readCurrentTerms(context) {
  const [terms] = await readQuery(context, queryLatestTerms(context));
  return terms ? { version: terms.version, html: markdown.render(terms.text) } : null;
}

/**
 * Records an agreement in the posted `body`. Returns the page that asks for one if `user` has not agreed to the
 * current terms, and otherwise null.
 */
export async function requireCurrentTerms(context, user, body = {}) {
  const terms = await readCurrentTerms(context);
  if (terms === null || user.termsVersionAccepted >= terms.version) {
    return null;
  }
  if (body.termsVersion !== String(terms.version)) {
    return { template: 'termsPage', model: { title: "We've updated our terms", terms } };
  }
  await user.ref.update({ termsVersionAccepted: terms.version });
  return null;
}
