import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { RSVP_LABELS } from '@courtfolk/functions/domain';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useRsvpChoice } from '../hooks/useRsvpChoice';
import { formatRsvpPrompt } from '../rsvpFormats';
import { rsvpPromptRemoved } from '../rsvpPromptsSlice';
import { RsvpConfirmDialog } from './RsvpConfirmDialog';
import { RsvpNotice } from './RsvpNotice';

const SURFACE_VARIANTS = { in: 'primary', maybe: 'warning', out: 'inverse', unselected: 'muted' };
const SPORT_VARIANTS = {
  in: 'primary',
  maybe: 'onSportSelected',
  out: 'onSportSelected',
  unselected: 'onSport',
};

/** Returns the `icon` and `variant` of the Button for one of RSVP_OPTIONS, given the current `rsvp`. */
export function getButtonAppearance({ status, icon, selectedIcon }, rsvp, variants = SURFACE_VARIANTS) {
  if (status !== rsvp.status) {
    return { icon, variant: variants.unselected };
  }
  return rsvp.waitlistPosition
    ? { icon: 'timer-sand', variant: 'info' }
    : { icon: selectedIcon, variant: variants[status] };
}

/** The allowed answers to a `session` that accepts RSVPs. `isOnSport` styles them for a SportCard. */
export function RsvpControls({ session, currentTime, isOnSport = false, onAnswer }) {
  const dispatch = useDispatch();
  const { ownRsvp, options, chooseStatus, confirmation } = useRsvpChoice(session, currentTime, { onAnswer });
  const variants = isOnSport ? SPORT_VARIANTS : SURFACE_VARIANTS;

  return (
    <Stack gap="sm">
      <Row isWrapping>
        {options.map(option => (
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
      <RsvpNotice
        session={session}
        currentTime={currentTime}
        ownRsvp={ownRsvp}
        color={isOnSport ? 'onSportMuted' : 'textMuted'}
      />
      {/* Groups, where the SportCard is, shows the prompt as an RsvpPromptCard. */}
      {ownRsvp.prompt && !isOnSport && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          message={formatRsvpPrompt(ownRsvp.prompt)}
          action={{ label: 'Dismiss', onPress: () => dispatch(rsvpPromptRemoved(session.id)) }}
        />
      )}
      <RsvpConfirmDialog confirmation={confirmation} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '30%' },
});
