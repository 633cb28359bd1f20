// A token names either a user's toggle, or the hash of an address that was invited. A POST without an `action`
// is a mail client's one-click unsubscribe.

import { isGroupAvailable, readGroupAccess } from '../access/groupAccess.js';
import { assertUserExists, runCallerTransaction } from '../access/userAccess.js';
import { readDocument } from '../database/reads.js';
import { getEmailInviteRefusalRef, getUserRef } from '../database/references.js';
import { verifyLinkToken } from '../links/signedLinks.js';
import { requestLeaveLink } from './leavePage.js';
import { buildMessagePage } from './pages.js';

const EMAIL_DESCRIPTIONS = {
  sessionEmail: 'emails about new sessions, reminders and requests',
  urgentEmail: 'emails about changes, cancellations and your spot',
};
const TURN_OFF_ACTION = { value: 'unsubscribe', label: 'Turn them off', style: 'primary' };
const TURN_ON_ACTION = { value: 'resubscribe', label: 'Turn them back on' };

function buildTogglePage({ isEnabled, description, extraActions = [] }) {
  return buildMessagePage(
    isEnabled ? 'Stop these emails?' : 'These emails are off',
    [isEnabled ? `You get ${description}.` : `You won't get ${description}.`],
    { actions: [isEnabled ? TURN_OFF_ACTION : TURN_ON_ACTION, ...extraActions] },
  );
}

async function buildUnsubscribePage(context, { emailHash, userId, groupId, settingName }) {
  if (emailHash) {
    const refusal = await readDocument(context, getEmailInviteRefusalRef(context, emailHash));
    return buildTogglePage({
      isEnabled: refusal === null,
      description: 'invitations from groups on Courtfolk',
    });
  }
  const user = await readDocument(context, getUserRef(context, userId));
  assertUserExists(user, userId);
  const { group, membership } = await readGroupAccess({ ...context, callerId: userId }, groupId);
  const isMember = isGroupAvailable(group) && membership?.status === 'active';
  return buildTogglePage({
    isEnabled: user.notificationSettings[settingName],
    description: `${EMAIL_DESCRIPTIONS[settingName]}, from any of your groups`,
    extraActions: isMember ? [{ value: 'leave', label: `Leave ${group.name}`, style: 'destructive' }] : [],
  });
}

function setEmailsEnabled(context, { emailHash, userId, settingName }, isEnabled) {
  if (emailHash) {
    const refusalRef = getEmailInviteRefusalRef(context, emailHash);
    return isEnabled ? refusalRef.delete() : refusalRef.set({ createdAt: new Date(context.currentTime) });
  }
  return runCallerTransaction({ ...context, callerId: userId }, ({ transaction, caller }) => {
    transaction.update(caller.ref, {
      notificationSettings: { ...caller.notificationSettings, [settingName]: isEnabled },
    });
  });
}

export function showUnsubscribePage(context, { token }) {
  return buildUnsubscribePage(context, verifyLinkToken(context, 'unsubscribe', token));
}

export async function submitUnsubscribePage(context, { token, body }) {
  const claims = verifyLinkToken(context, 'unsubscribe', token);
  if (body.action === 'leave' && claims.userId) {
    return requestLeaveLink(context, claims);
  }
  await setEmailsEnabled(context, claims, body.action === 'resubscribe');
  return buildUnsubscribePage(context, claims);
}
