import { listPolicyLinks } from '../../domain/index.js';
import { renderTemplate } from '../templates/renderTemplate.js';

function renderText({ heading, code, card, paragraphs, listHeading, footnotes, ...links }) {
  const { primaryLink, secondaryLinks, listedLinks, footerLinks } = links;
  const formatLinks = list =>
    list
      .filter(Boolean)
      .map(({ label, url }) => `${label}: ${url}`)
      .join('\n');
  return [
    heading,
    code,
    card && [card.caption, card.textTitle ?? card.title, ...card.lines].join('\n'),
    ...paragraphs,
    formatLinks([primaryLink, ...secondaryLinks]),
    listedLinks.length > 0 && `${listHeading}\n${formatLinks(listedLinks)}`,
    ...footnotes,
    formatLinks(footerLinks),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** RFC 8058: a mail client unsubscribes by posting to the link. */
function buildUnsubscribeHeaders({ url }) {
  return { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
}

/**
 * Returns `{ subject, text, html, headers }`. Every value of `content` is plain text, and a link is
 * `{ label, url }`. Only `subject` and `heading` are required; templates/email.liquid shows the rest.
 */
export function renderEmail({ getWebBaseUrl }, { unsubscribeLink, ...content }) {
  const footerLinks = [unsubscribeLink, ...listPolicyLinks(getWebBaseUrl())].filter(Boolean);
  const model = {
    paragraphs: [],
    secondaryLinks: [],
    listedLinks: [],
    footnotes: [],
    footerLinks,
    ...content,
  };
  return {
    subject: content.subject,
    text: renderText(model),
    html: renderTemplate('email', model),
    headers: unsubscribeLink ? buildUnsubscribeHeaders(unsubscribeLink) : {},
  };
}
