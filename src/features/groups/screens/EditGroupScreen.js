import { formatTimeZoneName, groupSchema } from '@courtfolk/functions/domain';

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

export function EditGroupScreen({ navigation }) {
  const { api } = useServices();
  const { id: groupId, name, sport, description, timeZone } = useGroup().group;
  const form = useValidatedForm(groupSchema, { name, sport, description, timeZone });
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
      </GroupFields>
    </FormScreen>
  );
}
