import { useController, useWatch } from 'react-hook-form';

import { REQUEST_SCHEMAS, SPORTS, TEXT_LIMITS } from '@courtfolk/functions/domain';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { useApiMutation } from '../../../connection/useApiMutation';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { SeriesScopeField } from '../../sessions/components/form/SeriesScopeField';

/** Hidden beside a typed reason, which a chip would overwrite. */
function CommonReasonChips({ control, sport }) {
  const { field } = useController({ control, name: 'cancelReason' });
  const reasons = ['Not enough players', 'Bad weather', `No ${SPORTS[sport].courtNoun} available`];
  if (field.value !== '' && !reasons.includes(field.value)) {
    return null;
  }
  return (
    <ChipGroup
      label="Common reasons"
      options={reasons.map(reason => ({ value: reason, label: reason }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

// The form's state lives inside the dialog: through the overlay's portal, each keystroke would arrive late.
function CancelSessionForm({ session, sport, onClose }) {
  const { api } = useServices();
  const form = useValidatedForm(REQUEST_SCHEMAS.cancelSession, {
    sessionId: session.id,
    cancelReason: '',
    scope: 'single',
  });
  const isSeries = useWatch({ control: form.control, name: 'scope' }) === 'following';
  const cancellation = useApiMutation(api.cancelSession, {
    getSuccessMessage: () => 'Cancelled. The group is being told.',
    onSuccess: onClose,
  });

  return (
    <>
      {session.seriesId && (
        <SeriesScopeField control={form.control} label="Sessions to cancel" session={session} />
      )}
      <TextField
        control={form.control}
        name="cancelReason"
        label="Reason (optional)"
        placeholder="Type one, or pick below"
        characterLimit={TEXT_LIMITS.cancelReason.max}
        enterKeyHint="done"
      />
      <CommonReasonChips control={form.control} sport={sport} />
      <SubmitButton
        label={isSeries ? 'Cancel sessions' : 'Cancel session'}
        variant="destructive"
        form={form}
        mutation={cancellation}
      />
      <Button
        label={isSeries ? 'Keep them' : 'Keep it'}
        variant="secondary"
        isDisabled={cancellation.isPending}
        onPress={onClose}
      />
    </>
  );
}

export function CancelSessionDialog({ session, onClose }) {
  const { group } = useGroup();
  return (
    <Dialog
      icon="calendar-remove-outline"
      title="Cancel this session?"
      message={`Everyone in ${group.name} will be told. You can't undo this.`}
      onClose={onClose}
    >
      <CancelSessionForm session={session} sport={group.sport} onClose={onClose} />
    </Dialog>
  );
}
