import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';

import {
  formatCount,
  getLocalWeekday,
  getRsvp,
  listProposedStarts,
  pickChangedFields,
} from '@courtfolk/functions/domain';

import { showProtectedErrorToast } from '../../../components/toasts';
import { useCreateRequest } from '../../../forms/useCreateRequest';
import { useServices } from '../../../services/ServicesContext';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { buildProposal } from '../proposalValues';

// These fields are applied to each series apart, or cannot be edited.
const UNSHARED_FIELD_NAMES = [
  'scheduleType',
  'localStartDateTime',
  'weekdays',
  'weekCount',
  'localDates',
  'shouldCreateProposerRsvp',
];

/**
 * Returns the start that each of `firstSessions` (one per stored series) moves to. An edit cannot add or remove a
 * series, so they keep their weekdays if `proposal` has another number of them.
 */
function planFirstStarts(firstSessions, proposal) {
  const proposedStarts = listProposedStarts({ ...proposal, weekCount: 1 });
  if (proposedStarts.length === firstSessions.length) {
    return proposedStarts;
  }
  const weekdays = firstSessions.map(session => getLocalWeekday(session.localStartDateTime));
  return listProposedStarts({ ...proposal, weekCount: 1, weekdays });
}

/** Returns the parts of the stored proposal that differ from `proposal` and that no edit can change. */
function listDifferences(proposal, { sessions, firstStarts }) {
  const weekCount = sessions.length / firstStarts.length;
  const weekdayNames = firstStarts.map(start => formatLocalDateTime(start, 'weekday')).join(', ');
  const areWeekdaysDifferent = firstStarts.length !== (proposal.weekdays?.length ?? 1);
  const isIn = getRsvp(sessions[0], sessions[0].proposerId).status === 'in';
  return [
    areWeekdaysDifferent && `this is on ${weekdayNames}`,
    weekCount !== proposal.weekCount && `this runs for ${formatCount(weekCount, 'week')}`,
    isIn !== proposal.shouldCreateProposerRsvp && `you're ${isIn ? 'In' : 'not In yet'}`,
  ].filter(Boolean);
}

/** Returns the Propose form's `sendRequest`, which also corrects the sessions of an unanswered attempt. */
export function useProposalRequest(groupId) {
  const { api } = useServices();

  async function createSessions(values) {
    const proposal = buildProposal(values);
    return { ...(await api.createSession({ ...proposal, groupId })), proposal };
  }

  // The proposal's own `requestId` makes the server tell every member of the correction.
  async function correctSessions({ sessionIds, proposal }, { requestId, ...changedValues }) {
    const sessions = (await Promise.all(sessionIds.map(id => api.fetchSession(id)))).filter(Boolean);
    if (sessions.length === 0) {
      return;
    }
    const firstSessions = uniqBy(sessions, 'seriesId');
    const firstStarts = planFirstStarts(firstSessions, proposal);

    for (const [index, session] of firstSessions.entries()) {
      const fields = {
        ...omit(changedValues, UNSHARED_FIELD_NAMES),
        ...pickChangedFields(session, { localStartDateTime: firstStarts[index] }),
      };
      if (!isEmpty(fields)) {
        await api.updateSession({ ...fields, sessionId: session.id, scope: 'following', requestId });
      }
    }

    const differences = listDifferences(proposal, { sessions, firstStarts });
    if (differences.length > 0) {
      showProtectedErrorToast(`Your first try had gone through, so ${differences.join(' and ')}.`);
    }
  }

  return useCreateRequest(createSessions, correctSessions);
}
