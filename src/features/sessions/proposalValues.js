import pick from 'lodash/pick';
import { array, string } from 'yup';

import {
  addLocalDays,
  DEFAULT_DURATION_MIN,
  getLocalTime,
  getLocalWeekday,
  getPollDayStart,
  listProposedStarts,
  pollSchema,
  REQUEST_SCHEMAS,
  sessionFields,
  sessionSchema,
} from '@courtfolk/functions/domain';

import { findRuleErrors, findStartErrors, getDefaultStart, getNextWeeklyStart } from './sessionFormRules';

const DEFAULT_VALUES = {
  scheduleType: 'once',
  weekdays: [],
  weekCount: 12,
  localDates: [],
  durationMin: DEFAULT_DURATION_MIN,
  capacity: null,
  minPlayerCount: null,
  rsvpOpenDaysBefore: null,
  allocationMode: 'fifo',
  note: '',
  shouldCreateProposerRsvp: true,
};

/** The Propose form retains the fields of every `scheduleType`, and validates those of the chosen one. */
export const PROPOSAL_FORM_SCHEMA = REQUEST_SCHEMAS.createSession.omit(['requestId', 'groupId']).shape({
  scheduleType: string().required(),
  weekdays: sessionSchema.fields.weekdays.when('scheduleType', {
    is: 'weekly',
    otherwise: schema => schema.min(0),
  }),
  localDates: array().when('scheduleType', { is: 'poll', then: () => pollSchema.fields.localDates }),
});

/** Converts the form's values to the fields of a createSession request. */
export function buildProposal({ scheduleType, weekdays, weekCount, localDates, ...fields }) {
  return scheduleType === 'weekly' ? { ...fields, weekdays, weekCount } : { ...fields, weekCount: 1 };
}

/** Converts the form's values to the fields of a createPoll request. */
export function buildPollRequest(values) {
  return {
    ...pick(values, [...Object.keys(pollSchema.fields), 'shouldCreateProposerRsvp']),
    localStartTime: getLocalTime(values.localStartDateTime),
  };
}

function findPollErrors(request, timeZone) {
  const starts = request.localDates.map(localDate => getPollDayStart(request, { localDate }));
  const startErrors = starts.flatMap(start => findStartErrors(start, timeZone));
  return [...startErrors.slice(0, 1), ...findRuleErrors(request, false)];
}

export function findProposalErrors(values, timeZone) {
  if (values.scheduleType === 'poll') {
    return findPollErrors(buildPollRequest(values), timeZone);
  }
  const proposal = buildProposal(values);
  const startErrors = listProposedStarts(proposal).flatMap(start => findStartErrors(start, timeZone));
  return [...startErrors.slice(0, 1), ...findRuleErrors(proposal, proposal.weekCount > 1)];
}

export function getInitialValues({ venueId, localStartDateTime }) {
  return { ...DEFAULT_VALUES, venueId, localStartDateTime };
}

export function getPlayAgainValues(session, currentTime) {
  return {
    ...DEFAULT_VALUES,
    ...pick(session, ['venueId', 'durationMin', 'capacity', 'note']),
    localStartDateTime: getNextWeeklyStart(session.localStartDateTime, currentTime),
  };
}

/** Returns the values that continue a series after `lastSession`, or from today if that is later. */
export function getContinuationValues(lastSession, currentTime) {
  const { proposal, localStartDateTime: lastStart, timeZone } = lastSession;
  // A series can have moved to another weekday since it was proposed.
  const weekdays = proposal?.weekdays.length > 1 ? proposal.weekdays : [getLocalWeekday(lastStart)];
  const nextDayStart = addLocalDays(lastStart, 1);
  const earliestStart = getDefaultStart(currentTime, timeZone, getLocalTime(lastStart));
  const [firstStart] = listProposedStarts({
    localStartDateTime: nextDayStart > earliestStart ? nextDayStart : earliestStart,
    weekCount: 1,
    weekdays,
  });
  return {
    ...DEFAULT_VALUES,
    ...pick(lastSession, Object.keys(sessionFields)),
    scheduleType: 'weekly',
    localStartDateTime: firstStart,
    weekdays,
    weekCount: proposal?.weekCount > 1 ? proposal.weekCount : DEFAULT_VALUES.weekCount,
  };
}
