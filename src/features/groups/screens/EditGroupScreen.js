import range from 'lodash/range';
import { useController } from 'react-hook-form';

import {
  formatTimeZoneName,
  groupSchema,
  guestAllowanceSchema,
  MAX_GUESTS_PER_MEMBER,
} from '@courtfolk/functions/domain';

import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { SelectButton } from '../../../components/SelectButton';
import { useRouteResultField } from '../../../forms/fieldHooks';
import { FormScreen } from '../../../forms/FormScreen';
import { useEditRequest } from '../../../forms/useEditRequest';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { GroupFields } from '../components/GroupFields';
import { useGroup } from '../GroupContext';

const EDIT_GROUP_SCHEMA = groupSchema.shape({ maxGuestsPerMember: guestAllowanceSchema });
const GUEST_ALLOWANCE_OPTIONS = range(MAX_GUESTS_PER_MEMBER + 1).map(value => ({
  value,
  label: value === 0 ? 'None' : String(value),
}));

function GuestAllowanceField({ control }) {
  const { field } = useController({ control, name: 'maxGuestsPerMember' });
  return (
    <Field label="Guests per member" hint="Organisers can add more">
      <ChipGroup
        label="Guests per member"
        options={GUEST_ALLOWANCE_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function EditGroupScreen({ navigation }) {
  const { api } = useServices();
  const { id: groupId, name, sport, description, timeZone, maxGuestsPerMember } = useGroup().group;
  const form = useValidatedForm(EDIT_GROUP_SCHEMA, {
    name,
    sport,
    description,
    timeZone,
    maxGuestsPerMember,
  });
  const selectedTimeZone = useRouteResultField(form.control, 'timeZone').field.value;
  const { sendRequest } = useEditRequest(form, fields => api.updateGroup({ ...fields, groupId }));

  return (
    <FormScreen
      title="Edit group"
      submitLabel="Save changes"
      form={form}
      sendRequest={sendRequest}
      successMessage="Group saved."
      onSuccess={() => navigation.goBack()}
    >
      <GroupFields form={form}>
        <Field label="Time zone" hint="For new sessions">
          <SelectButton
            label="Time zone"
            valueText={formatTimeZoneName(selectedTimeZone)}
            leading={<Icon name="earth" color="textMuted" />}
            onPress={() => navigation.navigate('TimeZone', { groupId, selectedTimeZone })}
          />
        </Field>
        <GuestAllowanceField control={form.control} />
      </GroupFields>
    </FormScreen>
  );
}
