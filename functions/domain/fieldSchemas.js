// Each input's rules, declared once for the forms and the callables. `meta.errorCode` names the rejection.
import { array, number, object, string } from 'yup';

import { parseInviteCode } from './invites.js';
import {
  DEFAULT_DURATION_MIN,
  MAX_CAPACITY,
  MAX_DURATION_MIN,
  MAX_GUESTS_PER_MEMBER,
  MAX_POLL_DAYS,
  MAX_RSVP_OPEN_DAYS,
  MAX_WEEK_COUNT,
  MIN_CAPACITY,
  MIN_DURATION_MIN,
  MIN_POLL_DAYS,
  SIGN_IN_CODE_LENGTH,
  TEXT_LIMITS,
} from './limits.js';
import { isValidLocalDateTime } from './localDateTime.js';
import { ALLOCATION_MODES } from './signUpRules.js';
import { SPORT_IDS } from './sports.js';
import {
  countCharacters,
  normalizeAsciiText,
  normalizeEmail,
  normalizeMultilineText,
  normalizeSingleLineText,
  removeCodeSeparators,
} from './text.js';
import { DAYS_PER_WEEK } from './timeUnits.js';

const MAX_EMAIL_LENGTH = 254;

/** Normalizes a string and leaves any other type uncast, so that it fails the type check. */
function createStringSchema(normalizeText) {
  return string().transform((castValue, input) => (typeof input === 'string' ? normalizeText(input) : input));
}

function createTextSchema({ min, max }, errorCode, normalizeText = normalizeSingleLineText) {
  return createStringSchema(normalizeText)
    .meta({ errorCode })
    .test({
      name: 'length',
      message: ({ path }) => `${path} must have ${min}-${max} characters`,
      skipAbsent: true,
      test: text => countCharacters(text) >= min && countCharacters(text) <= max,
    });
}

/** Text fields and pickers yield digits as strings. Any other input stays uncast and fails the type check. */
function parseDigits(input) {
  const text = typeof input === 'string' ? normalizeAsciiText(input) : '';
  return /^\d+$/.test(text) ? Number(text) : input;
}

export function createIntegerSchema(errorCode) {
  return number()
    .transform((castValue, input) => parseDigits(input))
    .integer()
    .meta({ errorCode });
}

/** An empty field means null. */
function createOptionalIntegerSchema(errorCode, min, max) {
  return createIntegerSchema(errorCode)
    .min(min)
    .max(max)
    .transform(value => (value === '' ? null : value))
    .nullable();
}

export const documentIdSchema = string()
  .strict()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/);

export const emailSchema = createStringSchema(normalizeEmail)
  .required()
  .max(MAX_EMAIL_LENGTH)
  .email()
  .matches(/\.[a-z][a-z0-9-]+$/, 'email must end in a top-level domain')
  .matches(/^[^.]+(\.[^.@]+)*@/, 'email must have no leading, trailing or doubled dot before @')
  .meta({ errorCode: 'invalid-email' });

export const signInCodeSchema = createStringSchema(removeCodeSeparators)
  .required()
  .length(SIGN_IN_CODE_LENGTH)
  .matches(/^\d+$/)
  .meta({ errorCode: 'invalid-sign-in-code' });

export const inviteCodeSchema = createStringSchema(text => parseInviteCode(text) ?? '')
  .required('code must contain an invite code')
  .meta({ errorCode: 'invalid-invite-code' });

export const cancelReasonSchema = createTextSchema(TEXT_LIMITS.cancelReason, 'invalid-cancel-reason');

export const guestNameSchema = createTextSchema(TEXT_LIMITS.guestName, 'invalid-guest-name').required();

export const messageTextSchema = createTextSchema(
  TEXT_LIMITS.message,
  'invalid-message',
  normalizeMultilineText,
).required();

export const reportReasonSchema = createTextSchema(
  TEXT_LIMITS.reportReason,
  'invalid-report-reason',
  normalizeMultilineText,
);

export const guestAllowanceSchema = createIntegerSchema('invalid-guest-allowance')
  .min(0)
  .max(MAX_GUESTS_PER_MEMBER);

const sportSchema = string().strict().oneOf(SPORT_IDS).meta({ errorCode: 'invalid-sport' });

export const profileSchema = object({
  displayName: createTextSchema(TEXT_LIMITS.displayName, 'invalid-display-name').required(),
  sports: array(sportSchema.required()).required(),
});

// The `…Fields` objects are optional and have no defaults, so an update can send only what changed.

export const groupFields = {
  name: createTextSchema(TEXT_LIMITS.groupName, 'invalid-group-name'),
  sport: sportSchema,
  description: createTextSchema(
    TEXT_LIMITS.groupDescription,
    'invalid-group-description',
    normalizeMultilineText,
  ),
  // Only the server can tell whether the zone exists.
  timeZone: string()
    .strict()
    .matches(/^[A-Za-z][\w/+-]{0,63}$/)
    .meta({ errorCode: 'invalid-time-zone' }),
};

export const groupSchema = object({
  name: groupFields.name.required(),
  sport: groupFields.sport.required(),
  description: groupFields.description.default(''),
  timeZone: groupFields.timeZone.required(),
});

export const venueFields = {
  name: createTextSchema(TEXT_LIMITS.venueName, 'invalid-venue-name'),
  address: createTextSchema(TEXT_LIMITS.venueAddress, 'invalid-venue-address'),
  notes: createTextSchema(TEXT_LIMITS.venueNotes, 'invalid-venue-notes', normalizeMultilineText),
};

export const venueSchema = object({
  name: venueFields.name.required(),
  address: venueFields.address.default(''),
  notes: venueFields.notes.default(''),
});

export const sessionFields = {
  venueId: documentIdSchema.optional().meta({ errorCode: 'invalid-venue' }),
  localStartDateTime: string().strict().meta({ errorCode: 'invalid-start' }).test({
    name: 'format',
    message: 'localStartDateTime must be a calendar time formatted as YYYY-MM-DDTHH:mm',
    skipAbsent: true,
    test: isValidLocalDateTime,
  }),
  durationMin: createIntegerSchema('invalid-duration').min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
  capacity: createOptionalIntegerSchema('invalid-capacity', MIN_CAPACITY, MAX_CAPACITY),
  minPlayerCount: createOptionalIntegerSchema('invalid-min-player-count', MIN_CAPACITY, MAX_CAPACITY),
  rsvpOpenDaysBefore: createOptionalIntegerSchema('invalid-opening', 1, MAX_RSVP_OPEN_DAYS),
  allocationMode: string().strict().oneOf(ALLOCATION_MODES),
  note: createTextSchema(TEXT_LIMITS.sessionNote, 'invalid-session-note', normalizeMultilineText),
};

export const sessionSchema = object({
  venueId: sessionFields.venueId.required(),
  localStartDateTime: sessionFields.localStartDateTime.required(),
  durationMin: sessionFields.durationMin.default(DEFAULT_DURATION_MIN),
  capacity: sessionFields.capacity.default(null),
  minPlayerCount: sessionFields.minPlayerCount.default(null),
  rsvpOpenDaysBefore: sessionFields.rsvpOpenDaysBefore.default(null),
  allocationMode: sessionFields.allocationMode.strict(false).default('fifo'),
  note: sessionFields.note.default(''),
  weekdays: array(number().required().integer().min(1).max(DAYS_PER_WEEK))
    .strict()
    .min(1)
    .max(DAYS_PER_WEEK)
    .meta({ errorCode: 'invalid-weekdays' }),
  weekCount: createIntegerSchema('invalid-week-count').min(1).max(MAX_WEEK_COUNT).default(1),
});

export const localDateSchema = string()
  .strict()
  .test({
    name: 'format',
    message: ({ path }) => `${path} must be a calendar date formatted as YYYY-MM-DD`,
    skipAbsent: true,
    test: text => isValidLocalDateTime(`${text}T00:00`),
  });

export const pollSchema = sessionSchema
  .pick(['venueId', 'durationMin', 'capacity', 'minPlayerCount', 'note'])
  .shape({
    localDates: array(localDateSchema.required())
      .strict()
      .required()
      .min(MIN_POLL_DAYS)
      .max(MAX_POLL_DAYS)
      .test('distinct', 'localDates must be distinct', (dates = []) => new Set(dates).size === dates?.length)
      .meta({ errorCode: 'invalid-poll-days' }),
    localStartTime: string()
      .strict()
      .required()
      .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
      .meta({ errorCode: 'invalid-start' }),
  });

/** Returns the entries of `fields` whose primitive value is defined and differs from that in `current`. */
export function pickChangedFields(current, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== undefined && value !== current[name]),
  );
}
