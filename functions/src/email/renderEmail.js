// Mail clients drop style sheets and SVG, so the layout uses tables and inline styles.
import escapeHtml from 'escape-html';

import { FONT_FAMILY, LIGHT_COLORS as COLORS } from '../utils/brandStyles.js';

const STYLES = {
  body: `margin:0;padding:32px 16px;background:${COLORS.background};`,
  layout: `max-width:480px;margin:0 auto;font-family:${FONT_FAMILY};color:${COLORS.text};`,
  brand: 'padding:0 0 20px;font-size:20px;line-height:36px;font-weight:700;',
  logo: `display:inline-block;width:36px;margin-right:10px;border-radius:10px;text-align:center;font-weight:800;background:${COLORS.primary};color:${COLORS.onPrimary};`,
  card: `padding:28px 24px;border:1px solid ${COLORS.border};border-radius:20px;background:${COLORS.surface};word-break:break-word;`,
  heading: 'margin:0;font-size:24px;line-height:30px;',
  code: `margin:20px 0;padding:16px 0 16px 8px;border-radius:14px;text-align:center;font-size:36px;line-height:44px;font-weight:800;letter-spacing:8px;background:${COLORS.primaryTint};`,
  paragraph: 'margin:12px 0 0;font-size:16px;line-height:24px;',
  footer: `padding:20px 8px 0;font-size:14px;line-height:20px;color:${COLORS.textMuted};`,
};

function renderParagraph(paragraph) {
  return `<p style="${STYLES.paragraph}">${escapeHtml(paragraph).replaceAll('\n', '<br>')}</p>`;
}

/** Returns `{ subject, text, html }`. Every argument is plain text. The optional `code` is set in large type. */
export function renderEmail({ subject, heading, code, paragraphs, footer }) {
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${STYLES.layout}">
<tr><td style="${STYLES.brand}"><span aria-hidden="true" style="${STYLES.logo}">C</span>Courtfolk</td></tr>
<tr><td style="${STYLES.card}">
<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
${code ? `<p style="${STYLES.code}">${escapeHtml(code)}</p>` : ''}
${paragraphs.map(renderParagraph).join('\n')}
</td></tr>
<tr><td style="${STYLES.footer}">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
  return { subject, text: [heading, code, ...paragraphs, footer].filter(Boolean).join('\n\n'), html };
}
