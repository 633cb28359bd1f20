import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { useOwnRsvp } from '../hooks/useOwnRsvp';
import { formatRsvpPrompt, RSVP_LABELS } from '../rsvpFormats';
import { rsvpPromptRemoved } from '../rsvpPromptsSlice';
import { rsvpQueued } from '../rsvpQueueSlice';
import { RsvpNotice } from './RsvpNotice';

const OPTIONS = [
  { status: 'in', icon: 'check', selectedIcon: 'check-circle' },
  { status: 'maybe', icon: 'help', selectedIcon: 'help-circle' },
  { status: 'out', icon: 'close', selectedIcon: 'close-circle' },
];

const SURFACE_VARIANTS = { in: 'primary', maybe: 'warning', out: 'inverse', unselected: 'muted' };
const SPORT_VARIANTS = {
  in: 'primary',
  maybe: 'onSportSelected',
  out: 'onSportSelected',
  unselected: 'onSport',
};

const SPOT_WARNING = {
  title: 'Give up your spot?',
  message: "It goes straight to the first player on the waitlist. If you come back, you'll be last in line.",
  confirmLabel: 'Give up my spot',
  cancelLabel: 'Keep my spot',
};
const WAITLIST_WARNING = {
  title: 'Leave the waitlist?',
  message: "The players behind you move up. If you come back, you'll be last in line.",
  confirmLabel: 'Leave the waitlist',
  cancelLabel: 'Keep my place',
};

/** Returns the dialog texts for a change to `status` that the user could not undo, or null. */
function getLossWarning(session, { isConfirmed, waitlistPosition }, status) {
  const waitlistCount = session.waitlistedUserIds.length;
  if (status === 'in') {
    return null;
  }
  if (isConfirmed && waitlistCount > 0) {
    return SPOT_WARNING;
  }
  return waitlistPosition !== null && waitlistPosition < waitlistCount ? WAITLIST_WARNING : null;
}

function getButtonAppearance({ status, icon, selectedIcon }, ownRsvp, variants) {
  if (status !== ownRsvp.status) {
    return { icon, variant: variants.unselected };
  }
  return ownRsvp.waitlistPosition
    ? { icon: 'timer-sand', variant: 'info' }
    : { icon: selectedIcon, variant: variants[status] };
}

/** I'm In / Maybe / Out for a `session` that accepts RSVPs. `isOnSport` styles them for a SportCard. */
export function RsvpControls({ session, isOnSport = false, onAnswer }) {
  const { hapticService } = useServices();
  const dispatch = useDispatch();
  const ownRsvp = useOwnRsvp(session);
  const [confirmation, setConfirmation] = useState(null);
  const variants = isOnSport ? SPORT_VARIANTS : SURFACE_VARIANTS;

  function queueRsvp(rsvp) {
    setConfirmation(null);
    hapticService.triggerLightImpact();
    onAnswer?.();
    dispatch(rsvpQueued(rsvp));
  }

  function chooseStatus(status) {
    if (status === ownRsvp.status && !ownRsvp.prompt) {
      return;
    }
    const rsvp = { sessionId: session.id, groupId: session.groupId, status, baseRevision: session.revision };
    const warning = getLossWarning(session, ownRsvp, status);
    if (warning) {
      setConfirmation({ rsvp, warning });
    } else {
      queueRsvp(rsvp);
    }
  }

  return (
    <Stack gap="sm">
      <Row isWrapping>
        {OPTIONS.map(option => (
          <Button
            key={option.status}
            label={RSVP_LABELS[option.status]}
            aria-selected={option.status === ownRsvp.status}
            size="medium"
            isFlexible
            style={styles.button}
            onPress={() => chooseStatus(option.status)}
            {...getButtonAppearance(option, ownRsvp, variants)}
          />
        ))}
      </Row>
      <RsvpNotice session={session} ownRsvp={ownRsvp} color={isOnSport ? 'onSportMuted' : 'textMuted'} />
      {/* Groups, where the SportCard is, shows the prompt as an RsvpPromptCard. */}
      {ownRsvp.prompt && !isOnSport && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          message={formatRsvpPrompt(ownRsvp.prompt)}
          action={{ label: 'Dismiss', onPress: () => dispatch(rsvpPromptRemoved(session.id)) }}
        />
      )}
      {confirmation && (
        <ConfirmDialog
          icon="account-arrow-right-outline"
          {...confirmation.warning}
          onConfirm={() => queueRsvp(confirmation.rsvp)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '30%' },
});
