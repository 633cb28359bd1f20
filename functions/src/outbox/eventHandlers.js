import { cleanUpDeletedAccount } from '../account/accountDeletion.js';
import { cleanUpDeletedGroup } from '../groups/groupDeletion.js';
import { cleanUpRemovedMember } from '../members/memberRemoval.js';
import {
  composeAdminPromoted,
  composeGroupDeleted,
  composeJoinApproved,
  composeJoinDeclined,
  composeJoinRequested,
  composeMemberRemoved,
} from '../notifications/membershipNotifications.js';
import {
  composeOnMyWay,
  composeRsvpReminder,
  composeSessionCancelled,
  composeSessionChanged,
  composeSessionCreated,
  composeSessionReminder,
  composeWaitlistPromoted,
} from '../notifications/sessionNotifications.js';

/**
 * The steps of each event type. Both take `(context, event)` and reread the current state, because triggers
 * are unordered and can repeat. `cleanUp` must be idempotent. `composeNotification` returns
 * `{ recipientIds, title, detail?, deepLinkUrl, email? }`, or null if the event is stale.
 */
export const EVENT_HANDLERS = {
  sessionCreated: { composeNotification: composeSessionCreated },
  sessionChanged: { composeNotification: composeSessionChanged },
  sessionCancelled: { composeNotification: composeSessionCancelled },
  sessionReminder: { composeNotification: composeSessionReminder },
  rsvpReminder: { composeNotification: composeRsvpReminder },
  onMyWay: { composeNotification: composeOnMyWay },
  waitlistPromoted: { composeNotification: composeWaitlistPromoted },
  joinRequested: { composeNotification: composeJoinRequested },
  joinApproved: { composeNotification: composeJoinApproved },
  joinDeclined: { composeNotification: composeJoinDeclined },
  adminPromoted: { composeNotification: composeAdminPromoted },
  memberRemoved: { cleanUp: cleanUpRemovedMember, composeNotification: composeMemberRemoved },
  groupDeleted: { cleanUp: cleanUpDeletedGroup, composeNotification: composeGroupDeleted },
  accountDeleted: { cleanUp: cleanUpDeletedAccount },
};
