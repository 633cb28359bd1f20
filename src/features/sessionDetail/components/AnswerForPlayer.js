import { StyleSheet } from 'react-native';

import { isAllocationPending } from '@courtfolk/functions/domain';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Row';
import { showErrorToast } from '../../../components/toasts';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { getButtonAppearance } from '../../rsvps/components/RsvpControls';
import { getDisplayedRsvp, RSVP_OPTIONS } from '../../rsvps/rsvpFormats';
import { formatAnswerEffect, formatShortName, STATUS_LABELS } from '../attendanceFormats';

/** In / Maybe / Out on behalf of `player`. The answer needs a connection and is never queued. */
export function AnswerForPlayer({ session, player, getPlayer }) {
  const { api } = useServices();
  const name = formatShortName(player);
  const rsvp = getDisplayedRsvp(session, player.id);
  const effect = formatAnswerEffect(session, player.id, getPlayer);
  const answer = useApiMutation(api.setRsvp, {
    getSuccessMessage: ({ status, waitlisted }) =>
      waitlisted && !isAllocationPending(session)
        ? `${name} is on the waitlist.`
        : `${name} is marked ${STATUS_LABELS[status]}.`,
    errorHandlers: {
      'rsvp-conflict': () => showErrorToast(`The answer for ${name} just changed, so yours wasn't saved.`),
      'session-changed': () => showErrorToast(`The time or venue just changed. Check with ${name} first.`),
    },
  });

  function chooseStatus(status) {
    if (status !== rsvp.status && !answer.isPending) {
      answer.submit({ sessionId: session.id, userId: player.id, status, baseRevision: session.revision });
    }
  }

  return (
    <>
      <Field label={`Answer for ${name}`} hint="We'll tell them">
        <Row isWrapping>
          {RSVP_OPTIONS.map(option => (
            <Button
              key={option.status}
              label={STATUS_LABELS[option.status]}
              aria-label={`Mark ${name} ${STATUS_LABELS[option.status]}`}
              aria-selected={option.status === rsvp.status}
              size="medium"
              isFlexible
              isLoading={answer.isPending && answer.request.status === option.status}
              style={styles.button}
              onPress={() => chooseStatus(option.status)}
              {...getButtonAppearance(option, rsvp)}
            />
          ))}
        </Row>
      </Field>
      {effect && <Banner tone="info" icon="swap-vertical" message={effect} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '30%' },
});
