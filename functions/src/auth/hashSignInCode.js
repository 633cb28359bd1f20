import { createHmac } from 'node:crypto';

/** The hash is keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
export function hashSignInCode({ getSignInCodeSecret }, email, code) {
  return createHmac('sha256', getSignInCodeSecret()).update(`${email}:${code}`).digest('hex');
}
