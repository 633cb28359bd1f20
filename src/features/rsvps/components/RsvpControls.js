import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { useOwnRsvp } from '../hooks/useOwnRsvp';
import { rsvpQueued } from '../rsvpQueueSlice';
import { RsvpNotice } from './RsvpNotice';

const OPTIONS = [
  { status: 'in', label: "I'm In", icon: 'check', selectedIcon: 'check-circle' },
  { status: 'maybe', label: 'Maybe', icon: 'help', selectedIcon: 'help-circle' },
  { status: 'out', label: 'Out', icon: 'close', selectedIcon: 'close-circle' },
];

const SURFACE_VARIANTS = { in: 'primary', maybe: 'warning', out: 'inverse', unselected: 'muted' };
const SPORT_VARIANTS = {
  in: 'primary',
  maybe: 'onSportSelected',
  out: 'onSportSelected',
  unselected: 'onSport',
};

function getButtonAppearance({ status, icon, selectedIcon }, ownRsvp, variants) {
  if (status !== ownRsvp.status) {
    return { icon, variant: variants.unselected };
  }
  return ownRsvp.waitlistPosition
    ? { icon: 'timer-sand', variant: 'info' }
    : { icon: selectedIcon, variant: variants[status] };
}

/** I'm In / Maybe / Out for a `session` that accepts RSVPs. `isOnSport` styles them for a SportCard. */
export function RsvpControls({ session, isOnSport = false }) {
  const { hapticService } = useServices();
  const dispatch = useDispatch();
  const ownRsvp = useOwnRsvp(session);
  const [statusToConfirm, setStatusToConfirm] = useState(null);
  const variants = isOnSport ? SPORT_VARIANTS : SURFACE_VARIANTS;

  function queueRsvp(status) {
    setStatusToConfirm(null);
    hapticService.triggerLightImpact();
    dispatch(rsvpQueued({ sessionId: session.id, groupId: session.groupId, status }));
  }

  function chooseStatus(status) {
    if (status === ownRsvp.status) {
      return;
    }
    if (ownRsvp.isConfirmed && session.waitlistedUserIds.length > 0) {
      setStatusToConfirm(status);
    } else {
      queueRsvp(status);
    }
  }

  return (
    <Stack gap="sm">
      <Row isWrapping>
        {OPTIONS.map(option => (
          <Button
            key={option.status}
            label={option.label}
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
      {statusToConfirm && (
        <ConfirmDialog
          icon="account-arrow-right-outline"
          title="Give up your spot?"
          message="It goes straight to the first player on the waitlist. If you come back, you'll be last in line."
          confirmLabel="Give up my spot"
          cancelLabel="Keep my spot"
          onConfirm={() => queueRsvp(statusToConfirm)}
          onClose={() => setStatusToConfirm(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '30%' },
});
