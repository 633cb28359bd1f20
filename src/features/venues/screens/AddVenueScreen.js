import { venueSchema } from '@courtfolk/functions/domain';

import { useServices } from '../../../services/ServicesContext';
import { FormScreen } from '../../forms/FormScreen';
import { useRequestId } from '../../forms/useRequestId';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { VenueFields } from '../components/VenueFields';

/** With the param `resultRouteName`, returns the new `venueId` to that session form. */
export function AddVenueScreen({ navigation, route }) {
  const { groupId, resultRouteName } = route.params;
  const { api } = useServices();
  const requestId = useRequestId();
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
      sendRequest={values => api.createVenue({ ...values, groupId, requestId })}
      onSuccess={closeScreen}
    >
      <VenueFields form={form} autoFocus />
    </FormScreen>
  );
}
