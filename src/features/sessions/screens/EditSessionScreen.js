import { useState } from 'react';
import { useSelector } from 'react-redux';

import { pickChangedFields, REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { FormScreen } from '../../../forms/FormScreen';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { VenuesGate } from '../../venues/components/VenuesGate';
import { SeriesScopeField } from '../components/form/SeriesScopeField';
import { SessionFields } from '../components/form/SessionFields';
import { findCapacityErrors, findStartErrors, SESSION_FIELDS_BY_ERROR_CODE } from '../sessionFormRules';
import { selectSession } from '../sessionsSlice';

function EditSessionForm({ navigation, route, venues }) {
  const { sessionId } = route.params;
  const { api } = useServices();
  const session = useSelector(state => selectSession(state, sessionId));
  // The values that the form opened with. Another member's edit must not count as this user's change.
  const [{ venueId, localStartDateTime, durationMin, capacity, note }] = useState(session);

  function findEditErrors(values) {
    // A session in progress has a past start, which is valid as long as it does not move.
    const isStartMoved = values.localStartDateTime !== localStartDateTime;
    const startErrors = isStartMoved ? findStartErrors(values.localStartDateTime, session.timeZone) : [];
    return [...startErrors, ...findCapacityErrors(values.capacity, session)];
  }

  const form = useValidatedForm(
    REQUEST_SCHEMAS.updateSession,
    { sessionId, venueId, localStartDateTime, durationMin, capacity, note, scope: 'single' },
    findEditErrors,
  );

  // Only changed fields are sent, so saving now would copy nothing to the later weeks.
  const isOnlyScopeChanged = Object.keys(form.formState.dirtyFields).join() === 'scope';

  return (
    <FormScreen
      title="Edit session"
      submitLabel="Save changes"
      canSubmit={!isOnlyScopeChanged}
      footerNote={
        isOnlyScopeChanged
          ? 'Later weeks get only what you change here.'
          : 'A new time or venue notifies everyone In or Maybe.'
      }
      form={form}
      fieldsByErrorCode={SESSION_FIELDS_BY_ERROR_CODE}
      sendRequest={values =>
        api.updateSession({ sessionId, ...pickChangedFields(form.formState.defaultValues, values) })
      }
      successMessage="Session saved."
      onSuccess={() => navigation.goBack()}
    >
      {session.seriesId && <SeriesScopeField control={form.control} label="Sessions to change" />}
      <SessionFields control={form.control} venues={venues} timeZone={session.timeZone} />
    </FormScreen>
  );
}

export function EditSessionScreen(screenProps) {
  return <VenuesGate>{venues => <EditSessionForm venues={venues} {...screenProps} />}</VenuesGate>;
}
