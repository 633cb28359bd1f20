// An unsubscribe link never expires and travels with a forwarded email, so leaving needs a fresh link of its own.

import { HOUR_MS } from '../../domain/index.js';
import { isGroupAvailable, readGroupAccess, requireGroupMember } from '../access/groupAccess.js';
import { runCallerTransaction } from '../access/userAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt, requireMemberRateLimit } from '../callables/rateLimits.js';
import { renderEmail } from '../email/renderEmail.js';
import { createSignedLink, verifyLinkToken } from '../links/signedLinks.js';
import { leaveGroup } from '../members/memberRemoval.js';
import { buildGroupCard } from '../sessions/sessionFormatting.js';
import { buildMessagePage } from './pages.js';

const LEAVE_LINK_LIFETIME_MS = HOUR_MS;
export const MAX_LEAVE_EMAILS_PER_HOUR = 3;

export async function requestLeaveLink(pageContext, { userId, groupId }) {
  const { caller, group, membership } = await runCallerTransaction(
    { ...pageContext, callerId: userId },
    async context => {
      const access = await requireGroupMember(context, groupId);
      const limit = {
        keys: ['leaveEmail'],
        maxCount: MAX_LEAVE_EMAILS_PER_HOUR,
        errorCode: 'leave-email-limit',
      };
      recordAttempt(context, await requireMemberRateLimit(context, groupId, limit));
      return { ...access, caller: context.caller };
    },
  );

  const expiresAt = pageContext.currentTime + LEAVE_LINK_LIFETIME_MS;
  const url = createSignedLink(pageContext, 'leave', {
    userId,
    groupId,
    joinedAt: membership.joinedAt,
    expiresAt,
  });
  const message = renderEmail(pageContext, {
    subject: `Confirm that you want to leave ${group.name}`,
    heading: 'Leave this group?',
    card: buildGroupCard(group),
    primaryLink: { label: 'Leave the group', url },
    footnotes: ["The link works for an hour. Didn't ask to leave? Ignore this email, and nothing changes."],
  });
  await pageContext.mailer.send({ to: caller.email, ...message, isInteractive: true });
  return buildMessagePage('Check your inbox', ["We've emailed you a link to confirm. It works for an hour."]);
}

/** Returns the group while the membership that the link was sent for lasts, and null afterwards. */
async function readGroupToLeave(context, { groupId, joinedAt }) {
  const { group, membership } = await readGroupAccess(context, groupId);
  if (!isGroupAvailable(group) || membership?.status !== 'active') {
    return null;
  }
  if (membership.joinedAt !== joinedAt) {
    throw createRejection('expired-link', `the link belongs to an earlier membership of group ${groupId}`);
  }
  return group;
}

const LEFT_PAGE = buildMessagePage("You've left the group", [
  "You won't hear from it again. To come back, you'll need an invitation.",
]);

export async function showLeavePage(context, { token }) {
  const claims = verifyLinkToken(context, 'leave', token);
  const group = await readGroupToLeave({ ...context, callerId: claims.userId }, claims);
  if (group === null) {
    return LEFT_PAGE;
  }
  return buildMessagePage(
    `Leave ${group.name}?`,
    ["You'll lose your spots in its sessions. To come back, you'll need an admin's approval."],
    {
      actions: [{ value: 'leave', label: 'Leave group', style: 'destructive' }],
    },
  );
}

export async function submitLeavePage(pageContext, { token }) {
  const claims = verifyLinkToken(pageContext, 'leave', token);
  await runCallerTransaction({ ...pageContext, callerId: claims.userId }, async context => {
    if (await readGroupToLeave(context, claims)) {
      await leaveGroup(context, claims);
    }
  });
  return LEFT_PAGE;
}
