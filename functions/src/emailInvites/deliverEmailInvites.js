import { DAY_MS, INVITE_LIFETIME_MS } from '../../domain/index.js';
import { isGroupAvailable } from '../access/groupAccess.js';
import { readMembership } from '../access/membershipReads.js';
import { readUserByEmail } from '../auth/findOrCreateUser.js';
import { readDocument, readDocuments } from '../database/reads.js';
import {
  deriveDocumentId,
  getEmailInviteRef,
  getEmailInviteRefusalRef,
  getGroupRef,
  getUserRef,
} from '../database/references.js';
import { renderEmail } from '../email/renderEmail.js';
import { sendEventEmails } from '../email/sendEventEmails.js';
import { createSignedLink } from '../links/signedLinks.js';
import { buildGroupCard } from '../sessions/sessionFormatting.js';

/** Returns null for an invitation that is closed, or whose address has refused invitations or is a member's. */
async function readDeliverableInvite(context, inviteId) {
  const invite = await readDocument(context, getEmailInviteRef(context, inviteId));
  if (invite?.status !== 'open') {
    return null;
  }
  const [refusal, user] = await Promise.all([
    readDocument(context, getEmailInviteRefusalRef(context, deriveDocumentId(invite.email))),
    readUserByEmail(context, invite.email),
  ]);
  const membership = user && (await readMembership(context, invite.groupId, user.id));
  return refusal || membership?.status === 'active' ? null : invite;
}

function renderInviteEmail(context, { invite, group, sender }) {
  const { id: inviteId, email, sentAt, expiresAt } = invite;
  return renderEmail(context, {
    subject: `${sender.displayName} invited you to ${group.name}`,
    heading: `${sender.displayName} invited you to play`,
    card: buildGroupCard(group),
    paragraphs: ["Join to hear about each session by email, and answer with a tap. You don't need the app."],
    primaryLink: {
      label: 'Join the group',
      url: createSignedLink(context, 'join', { inviteId, sentAt, expiresAt }),
    },
    footnotes: [
      `The link works once, for ${INVITE_LIFETIME_MS / DAY_MS} days, so don't forward this email.`,
      "Not for you? Ignore it. You won't have an account unless you join.",
    ],
    unsubscribeLink: {
      label: 'Stop all invitations',
      url: createSignedLink(context, 'unsubscribe', { emailHash: deriveDocumentId(email) }),
    },
  });
}

export async function deliverEmailInvites(context, event) {
  const invites = (await Promise.all(event.inviteIds.map(id => readDeliverableInvite(context, id)))).filter(
    Boolean,
  );
  if (invites.length === 0) {
    return;
  }
  const [group, sender] = await readDocuments(context, [
    getGroupRef(context, event.groupId),
    getUserRef(context, invites[0].userId),
  ]);
  if (isGroupAvailable(group) && sender !== null) {
    const renderMessage = invite => renderInviteEmail(context, { invite, group, sender });
    await sendEventEmails(context, { event, recipients: invites, renderMessage });
  }
}
