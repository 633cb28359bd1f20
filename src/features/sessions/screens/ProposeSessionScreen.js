import { useSelector } from 'react-redux';

import { DEFAULT_DURATION_MIN, formatCount, sessionSchema } from '@courtfolk/functions/domain';

import { showProtectedErrorToast } from '../../../components/toasts';
import { FormScreen } from '../../../forms/FormScreen';
import { useCreateRequest } from '../../../forms/useCreateRequest';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { VenuesGate } from '../../venues/components/VenuesGate';
import { RepeatField } from '../components/form/RepeatField';
import { SessionFields } from '../components/form/SessionFields';
import {
  findStartErrors,
  getDefaultStart,
  getNextWeeklyStart,
  SESSION_FIELDS_BY_ERROR_CODE,
} from '../sessionFormRules';
import { selectSession } from '../sessionsSlice';

function getDefaultValues({ venues, templateSession, timeZone }) {
  const {
    venueId,
    localStartDateTime,
    durationMin = DEFAULT_DURATION_MIN,
    capacity = null,
    note = '',
  } = templateSession ?? {};
  const defaultVenue = venues.find(venue => venue.id === venueId) ?? venues[0];
  return {
    venueId: defaultVenue?.id ?? '',
    localStartDateTime: templateSession
      ? getNextWeeklyStart(localStartDateTime, Date.now())
      : getDefaultStart(Date.now(), timeZone),
    durationMin,
    capacity,
    note,
    weekCount: 1,
  };
}

function ProposeSessionForm({ navigation, route, venues }) {
  const { api } = useServices();
  const { id: groupId, timeZone, memberCount } = useGroup().group;
  const templateSession = useSelector(state => selectSession(state, route.params.templateSessionId));
  const form = useValidatedForm(
    sessionSchema,
    getDefaultValues({ venues, templateSession, timeZone }),
    values => findStartErrors(values.localStartDateTime, timeZone),
  );

  async function updateCreatedSessions({ sessionId, sessionIds }, { weekCount, ...fields }) {
    await api.updateSession({ ...fields, sessionId, scope: 'following' });
    if (sessionIds.length !== weekCount) {
      showProtectedErrorToast(
        `Your first try had gone through, so this runs for ${formatCount(sessionIds.length, 'week')}.`,
      );
    }
  }
  const createSession = useCreateRequest(
    request => api.createSession({ ...request, groupId }),
    updateCreatedSessions,
  );

  return (
    <FormScreen
      title="Propose a session"
      submitLabel="Propose session"
      footerNote={memberCount > 1 && `${formatCount(memberCount - 1, 'member')} will be notified.`}
      form={form}
      fieldsByErrorCode={SESSION_FIELDS_BY_ERROR_CODE}
      sendRequest={createSession}
      onSuccess={({ sessionId }) => navigation.replace('Session', { groupId, sessionId })}
    >
      <SessionFields control={form.control} venues={venues} timeZone={timeZone}>
        <RepeatField control={form.control} />
      </SessionFields>
    </FormScreen>
  );
}

/** With the param `templateSessionId`, starts from that session's details ("Play again"). */
export function ProposeSessionScreen(screenProps) {
  return <VenuesGate>{venues => <ProposeSessionForm venues={venues} {...screenProps} />}</VenuesGate>;
}
