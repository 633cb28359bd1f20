import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { DEFAULT_DURATION_MIN, formatCount, getRsvp, REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { CardList } from '../../../components/CardList';
import { SwitchRow } from '../../../components/SwitchRow';
import { showProtectedErrorToast } from '../../../components/toasts';
import { FormScreen } from '../../../forms/FormScreen';
import { useCreateRequest } from '../../../forms/useCreateRequest';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { useGroup } from '../../groups/GroupContext';
import { VenuesGate } from '../../venues/components/VenuesGate';
import { OverlapWarning } from '../components/form/OverlapWarning';
import { RepeatField } from '../components/form/RepeatField';
import { SessionFields } from '../components/form/SessionFields';
import { useIsVenueDeleted } from '../components/form/VenueField';
import { useUpcomingSessionsSubscription } from '../hooks/useUpcomingSessionsSubscription';
import {
  findStartErrors,
  getDefaultVenueAndStart,
  getNextWeeklyStart,
  SESSION_FIELDS_BY_ERROR_CODE,
} from '../sessionFormRules';
import { selectGroupSessions, selectSession, selectSessionsById } from '../sessionsSlice';

const PROPOSAL_SCHEMA = REQUEST_SCHEMAS.createSession.omit(['requestId', 'groupId']);

function getDefaultValues({ sessions, venues, templateSession, timeZone }) {
  const currentTime = Date.now();
  const { durationMin = DEFAULT_DURATION_MIN, capacity = null, note = '' } = templateSession ?? {};
  const { venueId, localStartDateTime } = templateSession
    ? {
        venueId: templateSession.venueId,
        localStartDateTime: getNextWeeklyStart(templateSession.localStartDateTime, currentTime),
      }
    : getDefaultVenueAndStart({ sessions, venues, timeZone, currentTime });
  return {
    venueId,
    localStartDateTime,
    durationMin,
    capacity,
    note,
    weekCount: 1,
    shouldCreateProposerRsvp: true,
  };
}

/** Returns the group's sessions, without those that this form creates once `recordSubmit` has been called. */
function useOtherSessions(groupId) {
  useUpcomingSessionsSubscription(groupId);
  const userId = useSelector(selectUserId);
  const sessions = useSelector(state => selectGroupSessions(state, groupId));
  const [idsBeforeSubmit, setIdsBeforeSubmit] = useState(null);
  const isCreatedByForm = ({ id, proposerId }) =>
    idsBeforeSubmit !== null && proposerId === userId && !idsBeforeSubmit.includes(id);
  return {
    otherSessions: sessions.filter(session => !isCreatedByForm(session)),
    recordSubmit: () => setIdsBeforeSubmit(ids => ids ?? sessions.map(({ id }) => id)),
  };
}

function ProposerRsvpField({ control }) {
  const { field } = useController({ control, name: 'shouldCreateProposerRsvp' });
  return (
    <CardList>
      <SwitchRow
        title="I'm playing"
        subtitle="Puts you In for each session you propose here"
        isOn={field.value}
        onChange={field.onChange}
      />
    </CardList>
  );
}

function ProposeSessionForm({ navigation, route, venues }) {
  const { api } = useServices();
  const { id: groupId, timeZone, memberCount } = useGroup().group;
  const templateSession = useSelector(state => selectSession(state, route.params.templateSessionId));
  // Includes the fetched past sessions, for a group with nothing upcoming.
  const sessions = Object.values(useSelector(selectSessionsById)).filter(
    session => session.groupId === groupId,
  );
  const form = useValidatedForm(
    PROPOSAL_SCHEMA,
    getDefaultValues({ sessions, venues, templateSession, timeZone }),
    values => findStartErrors(values.localStartDateTime, timeZone),
  );
  const isVenueDeleted = useIsVenueDeleted(form.control, venues);
  const { otherSessions, recordSubmit } = useOtherSessions(groupId);

  async function reportStoredRsvp(sessionId, shouldBeIn) {
    const session = await api.fetchSession(sessionId);
    if (session && (getRsvp(session, session.proposerId).status === 'in') !== shouldBeIn) {
      showProtectedErrorToast(
        `Your first try had gone through, so you're ${shouldBeIn ? 'not In yet' : 'In'}.`,
      );
    }
  }

  // The proposal's own `requestId` in `request` makes the server tell every member of the correction.
  async function updateCreatedSessions(
    { sessionId, sessionIds },
    { weekCount, shouldCreateProposerRsvp, ...request },
  ) {
    await api.updateSession({ ...request, sessionId, scope: 'following' });
    if (weekCount !== undefined && weekCount !== sessionIds.length) {
      showProtectedErrorToast(
        `Your first try had gone through, so this runs for ${formatCount(sessionIds.length, 'week')}.`,
      );
    }
    if (shouldCreateProposerRsvp !== undefined) {
      await reportStoredRsvp(sessionId, shouldCreateProposerRsvp);
    }
  }
  const createSession = useCreateRequest(request => {
    recordSubmit();
    return api.createSession({ ...request, groupId });
  }, updateCreatedSessions);

  return (
    <FormScreen
      title="Propose a session"
      submitLabel="Propose session"
      canSubmit={!isVenueDeleted}
      footerBanner={<OverlapWarning control={form.control} sessions={otherSessions} />}
      footerNote={memberCount > 1 && `${formatCount(memberCount - 1, 'member')} will be notified.`}
      form={form}
      fieldsByErrorCode={SESSION_FIELDS_BY_ERROR_CODE}
      sendRequest={createSession}
      onSuccess={({ sessionId }) => navigation.replace('Session', { groupId, sessionId })}
    >
      <SessionFields control={form.control} venues={venues} timeZone={timeZone}>
        <RepeatField control={form.control} />
        <ProposerRsvpField control={form.control} />
      </SessionFields>
    </FormScreen>
  );
}

/** With the param `templateSessionId`, starts from that session's details ("Play again"). */
export function ProposeSessionScreen(screenProps) {
  return <VenuesGate>{venues => <ProposeSessionForm venues={venues} {...screenProps} />}</VenuesGate>;
}
