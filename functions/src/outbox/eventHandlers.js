import { cleanUpDeletedAccount } from '../account/accountDeletion.js';
import { deliverEmailInvites } from '../emailInvites/deliverEmailInvites.js';
import { cleanUpDeletedGroup } from '../groups/groupDeletion.js';
import { cleanUpRemovedMember } from '../members/memberRemoval.js';
import { deliverReport } from '../messages/reports.js';
import { cleanUpDeletedMessage } from '../messages/sessionMessages.js';
import { composeGuestPromoted, composeRsvpSetByOrganizer } from '../notifications/attendanceNotifications.js';
import { composeSessionMessage } from '../notifications/composeSessionMessage.js';
import {
  composeAdminPromoted,
  composeEmailInviteAccepted,
  composeGroupDeleted,
  composeJoinApproved,
  composeJoinDeclined,
  composeJoinRequested,
  composeMemberRemoved,
} from '../notifications/membershipNotifications.js';
import {
  composePollCancelled,
  composePollCreated,
  composePollDayReady,
} from '../notifications/pollNotifications.js';
import {
  composeRsvpRequest,
  composeOnMyWay,
  composeSessionCancelled,
  composeSessionChanged,
  composeSessionCreated,
  composeSessionReminder,
  composeWaitlistPromoted,
} from '../notifications/sessionNotifications.js';
import {
  composeMinimumNotice,
  composePlayerDroppedOut,
  composeRsvpChase,
  composeSeriesEnding,
  composeSpotsAllocated,
} from '../notifications/signUpNotifications.js';

/**
 * The steps of each event type. Both take `(context, event)` and reread the current state, because triggers
 * are unordered and can repeat. `runTask` must be idempotent. `composeNotification` returns
 * `{ recipientIds, title, detail?, deepLinkUrl, email? }`, or null if the event is stale. `email` is
 * `{ recipientIds?, heading?, sessions?, paragraphs?, primaryLink? }`. With a `notificationId`, the notification
 * replaces that row of the list, where it also stores `listFields`. `isSilent` sends no push or email, and a user
 * who blocks `blockableUserId` gets nothing.
 */
export const EVENT_HANDLERS = {
  sessionCreated: { composeNotification: composeSessionCreated },
  sessionChanged: { composeNotification: composeSessionChanged },
  sessionCancelled: { composeNotification: composeSessionCancelled },
  sessionReminder: { composeNotification: composeSessionReminder },
  sessionInvitation: { composeNotification: composeRsvpRequest },
  rsvpReminder: { composeNotification: composeRsvpRequest },
  onMyWay: { composeNotification: composeOnMyWay },
  waitlistPromoted: { composeNotification: composeWaitlistPromoted },
  spotsAllocated: { composeNotification: composeSpotsAllocated },
  minimumReached: { composeNotification: composeMinimumNotice },
  minimumLost: { composeNotification: composeMinimumNotice },
  rsvpChase: { composeNotification: composeRsvpChase },
  playerDroppedOut: { composeNotification: composePlayerDroppedOut },
  seriesEnding: { composeNotification: composeSeriesEnding },
  pollCreated: { composeNotification: composePollCreated },
  pollDayReady: { composeNotification: composePollDayReady },
  pollCancelled: { composeNotification: composePollCancelled },
  guestPromoted: { composeNotification: composeGuestPromoted },
  rsvpSetByOrganizer: { composeNotification: composeRsvpSetByOrganizer },
  sessionMessage: { composeNotification: composeSessionMessage },
  sessionAnnouncement: { composeNotification: composeSessionMessage },
  messageDeleted: { runTask: cleanUpDeletedMessage },
  contentReported: { runTask: deliverReport },
  joinRequested: { composeNotification: composeJoinRequested },
  joinApproved: { composeNotification: composeJoinApproved },
  emailInvitesCreated: { runTask: deliverEmailInvites },
  emailInviteAccepted: { composeNotification: composeEmailInviteAccepted },
  joinDeclined: { composeNotification: composeJoinDeclined },
  adminPromoted: { composeNotification: composeAdminPromoted },
  memberRemoved: { runTask: cleanUpRemovedMember, composeNotification: composeMemberRemoved },
  groupDeleted: { runTask: cleanUpDeletedGroup, composeNotification: composeGroupDeleted },
  accountDeleted: { runTask: cleanUpDeletedAccount },
};
