import { venueSchema } from '@courtfolk/functions/domain';

import { FormScreen } from '../../../forms/FormScreen';
import { useEditRequest } from '../../../forms/useEditRequest';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { VenueFields } from '../components/VenueFields';

export function EditVenueScreen({ navigation, route }) {
  const { id: venueId, name, address, notes } = route.params.venue;
  const { api } = useServices();
  const form = useValidatedForm(venueSchema, { name, address, notes });
  const { sendRequest } = useEditRequest(form, fields => api.updateVenue({ ...fields, venueId }));

  return (
    <FormScreen
      title="Edit venue"
      submitLabel="Save venue"
      footerNote="Upcoming sessions here will show the changes."
      form={form}
      sendRequest={sendRequest}
      successMessage="Venue saved."
      onSuccess={() => navigation.goBack()}
    >
      <VenueFields form={form} />
    </FormScreen>
  );
}
