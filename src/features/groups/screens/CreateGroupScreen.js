import { useSelector } from 'react-redux';

import { groupSchema, SPORT_IDS } from '@courtfolk/functions/domain';

import { FormScreen } from '../../../forms/FormScreen';
import { useCreateRequest } from '../../../forms/useCreateRequest';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { getPhoneTimeZone } from '../../../utils/phoneTime';
import { selectProfile } from '../../profile/profileSlice';
import { GroupFields } from '../components/GroupFields';

const FORM_SCHEMA = groupSchema.omit(['timeZone']);

export function CreateGroupScreen({ navigation }) {
  const { api } = useServices();
  const createGroup = useCreateRequest(
    request => api.createGroup({ ...request, timeZone: getPhoneTimeZone() }),
    ({ groupId }, request) => api.updateGroup({ ...request, groupId }),
  );
  const preferredSports = useSelector(selectProfile).sports;
  const form = useValidatedForm(FORM_SCHEMA, {
    name: '',
    sport: preferredSports[0] ?? SPORT_IDS[0],
    description: '',
  });

  return (
    <FormScreen
      title="Create group"
      submitLabel="Create group"
      form={form}
      sendRequest={createGroup}
      onSuccess={({ groupId }) => navigation.replace('Group', { groupId })}
    >
      <GroupFields form={form} />
    </FormScreen>
  );
}
