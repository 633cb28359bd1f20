import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';

import { FormScreen } from '../../../forms/FormScreen';
import { VenuesGate } from '../../venues/components/VenuesGate';
import { ConflictBanners } from '../components/form/ConflictBanners';
import { SeriesScopeField } from '../components/form/SeriesScopeField';
import { SessionFields } from '../components/form/SessionFields';
import { SignUpRulesCard } from '../components/form/SignUpRulesCard';
import { useSessionEditForm } from '../hooks/useSessionEditForm';
import { SESSION_FIELDS_BY_ERROR_CODE } from '../sessionFormRules';
import { selectSession } from '../sessionsSlice';

function getFooterNote({ hasConflict, isOnlyScopeChanged }) {
  if (hasConflict) {
    return 'Not saved yet. Saving yours replaces their change.';
  }
  return isOnlyScopeChanged
    ? 'Later weeks get only what you change here.'
    : 'A new time or venue notifies everyone In or Maybe.';
}

function EditSessionForm({ navigation, route, venues }) {
  const session = useSelector(state => selectSession(state, route.params.sessionId));
  const edit = useSessionEditForm(session);
  const { form, input, conflictingFieldNames } = edit;
  const hasConflict = conflictingFieldNames.length > 0;
  const changedFieldNames = edit.listChangedFieldNames();
  const isStartChanged = changedFieldNames.includes('localStartDateTime');
  // Only changed fields are sent, so saving now would copy nothing to the later weeks.
  const isOnlyScopeChanged = changedFieldNames.join() === 'scope';

  return (
    <FormScreen
      title="Edit session"
      submitLabel={hasConflict ? 'Save mine' : 'Save changes'}
      canSubmit={!isOnlyScopeChanged}
      footerNote={getFooterNote({ hasConflict, isOnlyScopeChanged })}
      form={form}
      fieldsByErrorCode={SESSION_FIELDS_BY_ERROR_CODE}
      // ConflictBanners shows the conflict, in place of a toast.
      errorHandlers={{ 'edit-conflict': message => AccessibilityInfo.announceForAccessibility(message) }}
      sendRequest={edit.sendRequest}
      successMessage="Session saved."
      onSuccess={() => navigation.goBack()}
    >
      {hasConflict && (
        <ConflictBanners
          session={edit.baseSession}
          fieldNames={conflictingFieldNames}
          onAccept={edit.acceptChange}
        />
      )}
      {session.seriesId && (
        <SeriesScopeField
          control={form.control}
          label="Sessions to change"
          session={session}
          localStartDateTime={isStartChanged ? input.localStartDateTime : undefined}
          // A save with another scope would neither repeat nor undo the unanswered one.
          isLocked={edit.hasUnansweredAttempt}
        />
      )}
      <SessionFields control={form.control} venues={venues} timeZone={session.timeZone}>
        <SignUpRulesCard
          control={form.control}
          localStartDateTime={input.localStartDateTime}
          isSeries={session.seriesId !== null}
        />
      </SessionFields>
    </FormScreen>
  );
}

export function EditSessionScreen(screenProps) {
  return <VenuesGate>{venues => <EditSessionForm venues={venues} {...screenProps} />}</VenuesGate>;
}
