import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { areSignUpsOpen, RSVP_LABELS } from '@courtfolk/functions/domain';

import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useDebouncedValue } from '../../../hooks/timeHooks';
import { SIZES } from '../../../theme/metrics';
import { formatAbsoluteStart, formatNonLocalTimeZone, joinDetails } from '../../sessions/sessionFormats';
import { useRsvpChoice } from '../hooks/useRsvpChoice';
import { formatOpeningLabel } from '../signUpFormats';
import { OwnRsvpPill } from './OwnRsvpPill';
import { RsvpConfirmDialog } from './RsvpConfirmDialog';
import { OpeningPill } from './SignUpPills';

// The pill replaces the buttons, so the second tap of a double tap would open its sheet.
const DOUBLE_TAP_INTERVAL_MS = 400;

function AnswerSheet({ session, title, options, selectedStatus, onChoose, onClose }) {
  const actions = options.map(({ status, icon, selectedIcon }) => ({
    label: RSVP_LABELS[status],
    icon: status === selectedStatus ? selectedIcon : icon,
    'aria-selected': status === selectedStatus,
    onPress: () => onChoose(status),
  }));
  return (
    <ActionSheet
      title={title}
      subtitle={joinDetails(
        formatAbsoluteStart(session),
        formatNonLocalTimeZone(session),
        session.venue.name,
      )}
      actions={actions}
      onSelect={onClose}
      onClose={onClose}
    />
  );
}

function SessionQuickRsvp({ session, currentTime }) {
  const { ownRsvp, options, chooseStatus, confirmation } = useRsvpChoice(session, currentTime);
  const isOpen = areSignUpsOpen(session, currentTime);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The pill keeps the width of the buttons that it replaces, so the text beside it does not reflow.
  const [buttonsWidth, setButtonsWidth] = useState(0);
  const isJustAnswered = useDebouncedValue(ownRsvp.needsAnswer, DOUBLE_TAP_INTERVAL_MS);

  return (
    <>
      {ownRsvp.needsAnswer ? (
        <Row onLayout={event => setButtonsWidth(event.nativeEvent.layout.width)}>
          <IconButton icon="close" label={RSVP_LABELS.out} onPress={() => chooseStatus('out')} />
          <Button
            icon="check"
            label={RSVP_LABELS.in}
            variant="secondary"
            size="small"
            onPress={() => chooseStatus('in')}
          />
        </Row>
      ) : (
        <Touchable
          accessibilityHint="Changes your answer"
          onPress={() => setIsSheetOpen(!isJustAnswered)}
          style={[styles.pillButton, { minWidth: Math.max(buttonsWidth, SIZES.touchTarget) }]}
        >
          {ownRsvp.status ? (
            <OwnRsvpPill ownRsvp={ownRsvp} />
          ) : (
            <OpeningPill session={session} currentTime={currentTime} />
          )}
        </Touchable>
      )}
      {isSheetOpen && (
        <AnswerSheet
          session={session}
          title={isOpen ? 'Change your answer' : formatOpeningLabel(session, currentTime)}
          options={options}
          selectedStatus={ownRsvp.status}
          onChoose={chooseStatus}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <RsvpConfirmDialog confirmation={confirmation} />
    </>
  );
}

/**
 * A list row's RSVP to a `session` that accepts RSVPs: Out and I'm In until it is answered, then a status pill
 * that opens the allowed answers. Before the opening, that pill names the day instead. Both are controls, so
 * render it beside a row's Touchable, not inside it.
 */
export function QuickRsvp({ session, currentTime }) {
  // The key resets the state of a recycled row.
  return <SessionQuickRsvp key={session.id} session={session} currentTime={currentTime} />;
}

const styles = StyleSheet.create({
  pillButton: { minHeight: SIZES.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
});
