import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { formatCount, listProposedStarts } from '@courtfolk/functions/domain';

import { UnavailableState } from '../../../components/EmptyState';
import { PlaceholderScreen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { LoadingState } from '../../../connection/LoadingState';
import { FormScreen } from '../../../forms/FormScreen';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { selectUserId } from '../../auth/authSlice';
import { useGroup } from '../../groups/GroupContext';
import { VenuesGate } from '../../venues/components/VenuesGate';
import { OverlapWarning } from '../components/form/OverlapWarning';
import { SessionFields } from '../components/form/SessionFields';
import { SignUpRulesCard } from '../components/form/SignUpRulesCard';
import { useIsVenueDeleted } from '../components/form/VenueField';
import { WhenField } from '../components/form/WhenField';
import { useAllUpcomingSessions } from '../hooks/groupSessionHooks';
import { useLiveSession } from '../hooks/useLiveSession';
import { usePollRequest } from '../hooks/usePollRequest';
import { useProposalRequest } from '../hooks/useProposalRequest';
import {
  buildProposal,
  findProposalErrors,
  getContinuationValues,
  getInitialValues,
  getPlayAgainValues,
  PROPOSAL_FORM_SCHEMA,
} from '../proposalValues';
import { getDefaultVenueAndStart, SESSION_FIELDS_BY_ERROR_CODE } from '../sessionFormRules';
import { selectGroupSessions, selectSession, selectSessionsById } from '../sessionsSlice';

function getDefaultValues({ sessions, venues, templateSession, lastSession, timeZone }) {
  const currentTime = Date.now();
  if (lastSession) {
    return getContinuationValues(lastSession, currentTime);
  }
  return templateSession
    ? getPlayAgainValues(templateSession, currentTime)
    : getInitialValues(getDefaultVenueAndStart({ sessions, venues, timeZone, currentTime }));
}

/** Returns the group's sessions, without those that this form creates once `recordSubmit` has been called. */
function useOtherSessions(groupId) {
  useAllUpcomingSessions(groupId);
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

function ProposerRsvpRow({ control, isPoll, sessionCount }) {
  const { field } = useController({ control, name: 'shouldCreateProposerRsvp' });
  const sessionHint = sessionCount > 1 ? 'Puts you In for each session' : 'Puts you In';
  return (
    <SwitchRow
      title="I'm playing"
      subtitle={isPoll ? 'Ticks every day for you' : sessionHint}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

function ProposeSessionForm({ navigation, route, venues, lastSession }) {
  const { id: groupId, timeZone, memberCount } = useGroup().group;
  const templateSession = useSelector(state => selectSession(state, route.params.templateSessionId));
  // Includes the fetched past sessions, for a group with nothing upcoming.
  const sessions = Object.values(useSelector(selectSessionsById)).filter(
    session => session.groupId === groupId,
  );
  const [defaultValues] = useState(() =>
    getDefaultValues({ sessions, venues, templateSession, lastSession, timeZone }),
  );
  const form = useValidatedForm(PROPOSAL_FORM_SCHEMA, defaultValues, values =>
    findProposalErrors(values, timeZone),
  );
  const { control } = form;
  const input = useWatch({ control });
  const isPoll = input.scheduleType === 'poll';
  const proposal = buildProposal(input);
  const starts = listProposedStarts(proposal);
  const isVenueDeleted = useIsVenueDeleted(control, venues);
  const { otherSessions, recordSubmit } = useOtherSessions(groupId);
  const sendProposal = useProposalRequest(groupId);
  const sendPoll = usePollRequest(groupId);
  const proposalLabel = starts.length > 1 ? `Propose ${starts.length} sessions` : 'Propose session';

  function sendRequest(values) {
    recordSubmit();
    return values.scheduleType === 'poll' ? sendPoll(values) : sendProposal(values);
  }

  function openResult({ sessionId, pollId }) {
    if (pollId) {
      navigation.replace('Poll', { groupId, pollId });
    } else {
      navigation.replace('Session', { groupId, sessionId });
    }
  }

  return (
    <FormScreen
      title="Propose a session"
      submitLabel={isPoll ? 'Ask the group' : proposalLabel}
      canSubmit={!isVenueDeleted}
      footerBanner={
        !isPoll && <OverlapWarning control={control} proposal={proposal} sessions={otherSessions} />
      }
      footerNote={memberCount > 1 && `${formatCount(memberCount - 1, 'member')} will be notified.`}
      form={form}
      fieldsByErrorCode={SESSION_FIELDS_BY_ERROR_CODE}
      sendRequest={sendRequest}
      onSuccess={openResult}
    >
      <SessionFields control={control} venues={venues} timeZone={timeZone} DateComponent={WhenField}>
        <SignUpRulesCard
          control={control}
          localStartDateTime={starts[0] ?? proposal.localStartDateTime}
          isSeries={proposal.weekCount > 1}
          isPoll={isPoll}
        >
          <ProposerRsvpRow control={control} isPoll={isPoll} sessionCount={starts.length} />
        </SignUpRulesCard>
      </SessionFields>
    </FormScreen>
  );
}

function ContinueSeriesForm(formProps) {
  const { groupId, lastSessionId } = formProps.route.params;
  const { session, isUnavailable, subscription } = useLiveSession(groupId, lastSessionId);
  if (session && !isUnavailable) {
    return <ProposeSessionForm lastSession={session} {...formProps} />;
  }
  return (
    <PlaceholderScreen>
      {isUnavailable ? (
        <UnavailableState message="We can't find these weekly sessions." />
      ) : (
        <LoadingState subject="your weekly sessions" shape="rows" subscription={subscription} />
      )}
    </PlaceholderScreen>
  );
}

/**
 * With the param `templateSessionId`, starts from that session's details ("Play again").
 * With `lastSessionId`, continues the series that ends with that session.
 */
export function ProposeSessionScreen(screenProps) {
  const { lastSessionId } = screenProps.route.params;
  const Form = lastSessionId ? ContinueSeriesForm : ProposeSessionForm;
  return <VenuesGate>{venues => <Form key={lastSessionId} venues={venues} {...screenProps} />}</VenuesGate>;
}
