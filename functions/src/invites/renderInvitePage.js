import escapeHtml from 'escape-html';

import { buildInviteDeepLink, formatInviteCode } from '../../domain/index.js';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../utils/brandStyles.js';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" width="40" height="40" aria-hidden="true">
<rect width="64" height="64" rx="16" fill="${LIGHT_COLORS.primary}"/>
<path d="M42.3 19.7A16 16 0 1 0 42.3 44.3" fill="none" stroke="${LIGHT_COLORS.onPrimary}" stroke-width="8" stroke-linecap="round"/>
<circle cx="46" cy="32" r="5" fill="${LIGHT_COLORS.onPrimary}"/>
</svg>`;

// A tennis court to scale, in feet.
const COURT_SVG = `<svg class="court" viewBox="-1 -3 80 42" aria-hidden="true">
<g stroke="#FFFFFF" stroke-width="0.45">
<rect width="78" height="36" fill="#238552"/>
<path d="M0 4.5H78M0 31.5H78M18 4.5V31.5M60 4.5V31.5M18 18H60"/>
<path d="M39 -2V38" stroke-width="0.9" stroke-linecap="round"/>
</g>
<circle cx="27" cy="25" r="2" fill="${LIGHT_COLORS.primary}"/>
</svg>`;

function renderColorVariables(colors) {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const STYLE_SHEET = `
:root { color-scheme: light dark; ${renderColorVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${renderColorVariables(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body { display: grid; place-items: center; min-height: 100dvh; padding: 16px; background: var(--background);
  color: var(--text); font: 1rem/1.4 ${FONT_FAMILY}; }
main { width: 100%; max-width: 420px; overflow: hidden; border: 1px solid var(--border); border-radius: 28px;
  background: var(--surface); }
header { position: relative; height: 168px; overflow: hidden; background: #124D30; }
.court { position: absolute; top: 50%; left: 50%; width: 320px; transform: translate(-50%, -50%) rotate(-24deg); }
section { display: grid; gap: 16px; padding: 24px; }
h1 { font-size: 2rem; font-weight: 800; line-height: 1.12; letter-spacing: -0.02em; text-wrap: balance; }
p { color: var(--textMuted); }
.brand { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; font-weight: 700; }
.invite { padding: 16px 8px; border-radius: 20px; background: var(--primaryTint); text-align: center; }
.code { font-size: clamp(1.5rem, 8.5vw, 2.125rem); font-weight: 800; letter-spacing: 0.08em;
  -webkit-user-select: all; user-select: all; }
.caption { font-size: 0.875rem; }
a { padding: 15px; border-radius: 14px; background: var(--primary); color: var(--onPrimary); font-weight: 700;
  text-align: center; text-decoration: none; }
a:active { transform: scale(0.97); }
a:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }`;

function renderPage({ title, description, contentHtml = '' }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:site_name" content="Courtfolk">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(description)}">
<title>${escapeHtml(title)} · Courtfolk</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
<style>${STYLE_SHEET}</style>
</head>
<body>
<main>
<header>${COURT_SVG}</header>
<section>
<div class="brand">${LOGO_SVG}Courtfolk</div>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(description)}</p>
${contentHtml}
</section>
</main>
</body>
</html>`;
}

/** Returns the HTML for an invite link. `code` is null if the link holds no well-formed code. */
export function renderInvitePage(code) {
  if (code === null) {
    return renderPage({
      title: "This link isn't complete",
      description: 'Ask whoever invited you to send it again, or enter their 8-character code in Courtfolk.',
    });
  }
  return renderPage({
    title: "You're invited to play",
    description: 'Ask to join the group in Courtfolk, and an admin will let you in.',
    contentHtml: `<div class="invite">
<p class="caption">Invite code</p>
<div class="code" translate="no">${escapeHtml(formatInviteCode(code))}</div>
</div>
<a href="${escapeHtml(buildInviteDeepLink(code))}">Open in Courtfolk</a>
<p class="caption">Don't have the app yet? Install Courtfolk on your phone, tap <b>Join with code</b> and enter this code.</p>`,
  });
}
