import { array, boolean, number, object, string } from 'yup';

import {
  cancelReasonSchema,
  createIntegerSchema,
  documentIdSchema,
  emailSchema,
  groupFields,
  groupSchema,
  guestAllowanceSchema,
  guestNameSchema,
  inviteCodeSchema,
  localDateSchema,
  messageTextSchema,
  pollSchema,
  reportReasonSchema,
  sessionFields,
  sessionSchema,
  signInCodeSchema,
  venueFields,
  venueSchema,
} from './fieldSchemas.js';
import {
  MAX_APPROVALS_PER_REQUEST,
  MAX_POLL_DAYS,
  MAX_ROUND_COURTS,
  MAX_ROUND_PLAYERS,
  MAX_ROUNDS_PER_SESSION,
} from './limits.js';
import { LATE_MINUTES_OPTIONS } from './onMyWay.js';
import { RSVP_STATUSES } from './rsvps.js';

const requestIdSchema = string().strict().required().max(128);
const baseRevisionSchema = number().strict().integer().min(0).max(Number.MAX_SAFE_INTEGER);
const seriesScopeSchema = string().oneOf(['single', 'following']).default('single');

const groupRequestSchema = object({ groupId: documentIdSchema });
const memberRequestSchema = groupRequestSchema.shape({ userId: documentIdSchema });
const inviteRequestSchema = object({ code: inviteCodeSchema });
const venueRequestSchema = object({ venueId: documentIdSchema });
const sessionRequestSchema = object({ sessionId: documentIdSchema });

const proposalFields = {
  requestId: requestIdSchema,
  groupId: documentIdSchema,
  shouldCreateProposerRsvp: boolean().strict(),
};

const SCHEMAS_BY_CALLABLE = {
  requestSignInCode: object({ email: emailSchema }),
  verifySignInCode: object({ email: emailSchema, code: signInCodeSchema }),
  unregisterDevice: object({ deviceId: documentIdSchema }),
  deleteAccount: object({}),
  createCalendarLink: object({ shouldRotateToken: boolean().strict() }),

  createGroup: groupSchema.shape({ requestId: requestIdSchema }),
  updateGroup: groupRequestSchema.shape({ ...groupFields, maxGuestsPerMember: guestAllowanceSchema }),
  deleteGroup: groupRequestSchema,
  leaveGroup: groupRequestSchema,

  createInvite: groupRequestSchema,
  revokeInvite: inviteRequestSchema,
  redeemInvite: inviteRequestSchema,
  sendEmailInvites: groupRequestSchema.shape({
    // The handler drops the entries that are not addresses.
    emailAddresses: array(string().defined())
      .strict()
      .required()
      .min(1)
      .meta({ errorCode: 'invalid-email-list' }),
  }),
  withdrawEmailInvite: groupRequestSchema.shape({ inviteId: documentIdSchema }),

  approveMember: memberRequestSchema,
  approveMembers: groupRequestSchema.shape({
    userIds: array(documentIdSchema)
      .strict()
      .required()
      .min(1)
      .max(MAX_APPROVALS_PER_REQUEST)
      .meta({ errorCode: 'invalid-approval-list' }),
  }),
  declineMember: memberRequestSchema,
  removeMember: memberRequestSchema,
  setMemberRole: memberRequestSchema.shape({ role: string().strict().required().oneOf(['admin', 'member']) }),

  createVenue: venueSchema.shape({ requestId: requestIdSchema, groupId: documentIdSchema }),
  updateVenue: venueRequestSchema.shape(venueFields),
  deleteVenue: venueRequestSchema,

  createSession: sessionSchema.shape(proposalFields),
  updateSession: sessionRequestSchema.shape({
    ...sessionFields,
    scope: seriesScopeSchema,
    baseRevision: baseRevisionSchema,
  }),
  cancelSession: sessionRequestSchema.shape({
    cancelReason: cancelReasonSchema.default(''),
    scope: seriesScopeSchema,
  }),
  sendRsvpReminder: sessionRequestSchema,
  exportSessionCalendar: sessionRequestSchema,

  setRsvp: sessionRequestSchema
    .shape({
      status: string().strict().required().oneOf(RSVP_STATUSES),
      userId: documentIdSchema.optional(),
      baseRevision: baseRevisionSchema,
      deviceId: documentIdSchema.optional(),
      sequenceNumber: number().strict().integer().min(0).max(Number.MAX_SAFE_INTEGER),
    })
    .test({
      name: 'device-sequence',
      message: 'deviceId and sequenceNumber must be sent together',
      test: request => (request.deviceId === undefined) === (request.sequenceNumber === undefined),
    }),
  addGuest: sessionRequestSchema.shape({
    requestId: requestIdSchema,
    name: guestNameSchema,
    hostUserId: documentIdSchema.notRequired(),
  }),
  removeGuest: sessionRequestSchema.shape({ guestId: documentIdSchema }),

  createPoll: pollSchema.shape(proposalFields),
  setPollVote: object({
    pollId: documentIdSchema,
    localDates: array(localDateSchema.required()).strict().required().max(MAX_POLL_DAYS),
  }),
  closePoll: object({ pollId: documentIdSchema, localDate: localDateSchema.defined().nullable() }),

  createRound: sessionRequestSchema.shape({
    roundNumber: number()
      .strict()
      .required()
      .integer()
      .min(1)
      .max(MAX_ROUNDS_PER_SESSION)
      .meta({ errorCode: 'invalid-round-number' }),
    playerIds: array(documentIdSchema)
      .strict()
      .required()
      .min(2)
      .max(MAX_ROUND_PLAYERS)
      .meta({ errorCode: 'invalid-round-players' }),
    courtCount: createIntegerSchema('invalid-court-count').required().min(1).max(MAX_ROUND_COURTS),
    teamSize: number().strict().required().oneOf([1, 2]),
  }),
  deleteRound: object({ roundId: documentIdSchema }),

  sendMessage: sessionRequestSchema.shape({
    requestId: requestIdSchema,
    text: messageTextSchema,
    isAnnouncement: boolean().strict(),
  }),
  deleteMessage: object({ messageId: documentIdSchema }),
  reportContent: groupRequestSchema.shape({
    targetType: string().strict().required().oneOf(['message', 'session', 'user']),
    targetId: documentIdSchema,
    reason: reportReasonSchema.default(''),
  }),

  sendOnMyWay: sessionRequestSchema.shape({
    lateMinutes: createIntegerSchema('invalid-request').required().oneOf(LATE_MINUTES_OPTIONS),
  }),
};

/** The request schema of every callable, by name. Each accepts a `requestId`, which makes a retry safe. */
export const REQUEST_SCHEMAS = Object.fromEntries(
  Object.entries(SCHEMAS_BY_CALLABLE).map(([name, schema]) => [
    name,
    schema.shape({ requestId: schema.fields.requestId ?? requestIdSchema.optional() }),
  ]),
);
