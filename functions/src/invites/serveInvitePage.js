import { basename } from 'node:path/posix';
import { unescape } from 'node:querystring';

import { parseInviteCode } from '../../domain/index.js';
import { renderInvitePage } from './renderInvitePage.js';

const RESPONSE_HEADERS = {
  'Cache-Control': 'private, max-age=3600',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  'Content-Type': 'text/html; charset=utf-8',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Serves `/invite/<code>`. It reads no data, so it reveals neither the group nor whether the code exists. */
export function serveInvitePage(request, response) {
  const [path] = request.url.split('?');
  const code = parseInviteCode(unescape(basename(path)));
  response.writeHead(code ? 200 : 404, RESPONSE_HEADERS);
  response.end(renderInvitePage(code));
}
