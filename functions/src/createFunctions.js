import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import * as functionsLogger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '../domain/index.js';
import { runCallerTransaction } from './access/userAccess.js';
import { deleteAccount } from './account/accountDeletion.js';
import { syncDisplayName } from './account/syncDisplayName.js';
import { requestSignInCode } from './auth/requestSignInCode.js';
import { verifySignInCode } from './auth/signInCodes.js';
import { createCalendarLink } from './calendar/calendarFeed.js';
import { exportSessionCalendar } from './calendar/calendarFiles.js';
import { createCallable } from './callables/createCallable.js';
import { withRequestReceipt } from './callables/requestReceipts.js';
import { sendEmailInvites, withdrawEmailInvite } from './emailInvites/emailInviteCallables.js';
import { deleteGroup } from './groups/groupDeletion.js';
import { createGroup, updateGroup } from './groups/groupDetails.js';
import { createInvite, revokeInvite } from './invites/inviteCodes.js';
import { redeemInvite } from './invites/redeemInvite.js';
import { setMemberRole } from './members/adminRoles.js';
import { approveMember, approveMembers, declineMember } from './members/joinRequests.js';
import { leaveGroup, removeMember } from './members/memberRemoval.js';
import { reportContent } from './messages/reports.js';
import { deleteMessage, sendMessage } from './messages/sessionMessages.js';
import { OUTBOX_TIMEOUT_SECONDS, processOutboxEvent } from './outbox/processOutboxEvent.js';
import { closePoll, createPoll, setPollVote } from './polls/pollCallables.js';
import { unregisterDevice } from './push/unregisterDevice.js';
import { createRound, deleteRound } from './rounds/roundCallables.js';
import { addGuest, removeGuest } from './rsvps/attendanceForOthers.js';
import { createSetRsvpHandler } from './rsvps/createSetRsvpHandler.js';
import { sendRsvpReminder } from './rsvps/sendRsvpReminder.js';
import { cancelSession } from './sessions/cancelSession.js';
import { createSession } from './sessions/createSession.js';
import { sendOnMyWay } from './sessions/sendOnMyWay.js';
import { updateSession } from './sessions/updateSession.js';
import { runSessionTimers } from './timers/runSessionTimers.js';
import { createVenue, deleteVenue, updateVenue } from './venues/venueHandlers.js';
import { serveInvitePage } from './web/appLinkPages.js';
import { createWebApp } from './web/createWebApp.js';

/** Callables that need no signed-in user. */
const PUBLIC_HANDLERS = { requestSignInCode, verifySignInCode, unregisterDevice };

/** Callables that run in one transaction, and whose repetition succeeds and changes nothing. */
const IDEMPOTENT_HANDLERS = {
  deleteAccount,
  createGroup,
  updateGroup,
  createInvite,
  revokeInvite,
  approveMember,
  createVenue,
  updateVenue,
  createSession,
  updateSession,
  exportSessionCalendar,
  createCalendarLink,
  removeGuest,
  createPoll,
  closePoll,
  createRound,
};

/** Callables that run in one transaction, and that only a receipt makes safe to retry. */
const RECEIPT_HANDLERS = {
  deleteGroup,
  leaveGroup,
  sendEmailInvites,
  withdrawEmailInvite,
  approveMembers,
  declineMember,
  removeMember,
  setMemberRole,
  deleteVenue,
  cancelSession,
  sendRsvpReminder,
  sendOnMyWay,
  addGuest,
  sendMessage,
  deleteMessage,
  reportContent,
  setPollVote,
  deleteRound,
};

// Bounds the bill, and keeps each function within a new project's CPU quota. An instance serves 80 requests at once.
const MAX_INSTANCES = 5;
const SCHEDULE_OPTIONS = { schedule: 'every 1 minutes', timeoutSeconds: 300 };

function wrapInTransaction(handler) {
  return (callableContext, request) =>
    runCallerTransaction(callableContext, context => handler(context, request));
}

function createCallables(services, getOptions) {
  const definitions = [
    ...Object.entries(PUBLIC_HANDLERS).map(([name, handler]) => ({ name, handler, isPublic: true })),
    ...Object.entries(IDEMPOTENT_HANDLERS).map(([name, handler]) => ({
      name,
      handler: wrapInTransaction(handler),
    })),
    ...Object.entries(RECEIPT_HANDLERS).map(([name, handler]) => ({
      name,
      handler: wrapInTransaction(withRequestReceipt(name, handler)),
    })),
    { name: 'redeemInvite', handler: redeemInvite },
    // High concurrency keeps a burst of RSVPs on one instance, where they share transactions.
    { name: 'setRsvp', handler: createSetRsvpHandler(services), options: { concurrency: 250 } },
  ];
  return Object.fromEntries(
    definitions.map(({ name, handler, isPublic, options }) => [
      name,
      createCallable({ services, name, handler, isPublic, options: getOptions(name, options) }),
    ]),
  );
}

/**
 * Returns every deployed function by name. The entry point supplies `firestore`, `auth`, `mailer`,
 * `pushSender`, `getCurrentTime`, and a getter for each setting; see functions/index.js.
 * `deployOptions` maps a function name to further options, such as its secrets.
 */
export function createFunctions({ deployOptions = {}, logger = functionsLogger, ...dependencies }) {
  const services = { ...dependencies, logger };

  function getOptions(name, options) {
    return {
      region: FUNCTIONS_REGION,
      memory: '512MiB',
      maxInstances: MAX_INSTANCES,
      ...options,
      ...deployOptions[name],
    };
  }

  return {
    ...createCallables(services, getOptions),
    invite: onRequest(getOptions('invite', { invoker: 'public' }), (request, response) =>
      serveInvitePage(services, request, response),
    ),
    web: onRequest(getOptions('web', { invoker: 'public' }), createWebApp(services)),
    processOutboxEvent: onDocumentCreated(
      getOptions('processOutboxEvent', {
        document: 'outbox/{eventId}',
        retry: true,
        timeoutSeconds: OUTBOX_TIMEOUT_SECONDS,
      }),
      event => processOutboxEvent(services, event.params.eventId),
    ),
    syncDisplayName: onDocumentUpdated(
      getOptions('syncDisplayName', { document: 'users/{userId}', retry: true }),
      event => syncDisplayName(services, event),
    ),
    runSessionTimers: onSchedule(getOptions('runSessionTimers', SCHEDULE_OPTIONS), () =>
      runSessionTimers(services),
    ),
  };
}
