import { venueSchema } from '@courtfolk/functions/domain';

import { FormScreen } from '../../../forms/FormScreen';
import { useCreateRequest } from '../../../forms/useCreateRequest';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { VenueFields } from '../components/VenueFields';

/** With the param `resultRouteName`, returns the new `venueId` to that session form. */
export function AddVenueScreen({ navigation, route }) {
  const { groupId, resultRouteName } = route.params;
  const { api } = useServices();
  const createVenue = useCreateRequest(
    request => api.createVenue({ ...request, groupId }),
    ({ venueId }, request) => api.updateVenue({ ...request, venueId }),
  );
  const form = useValidatedForm(venueSchema, { name: '', address: '', notes: '' });

  function closeScreen({ venueId }) {
    if (resultRouteName) {
      navigation.popTo(resultRouteName, { venueId }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title="Add venue"
      submitLabel="Save venue"
      form={form}
      sendRequest={createVenue}
      onSuccess={closeScreen}
    >
      <VenueFields form={form} autoFocus />
    </FormScreen>
  );
}
