import { pickChangedFields, venueSchema } from '@courtfolk/functions/domain';

import { FormScreen } from '../../../forms/FormScreen';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { VenueFields } from '../components/VenueFields';

export function EditVenueScreen({ navigation, route }) {
  const { id: venueId, name, address, notes } = route.params.venue;
  const { api } = useServices();
  const form = useValidatedForm(venueSchema, { name, address, notes });

  return (
    <FormScreen
      title="Edit venue"
      submitLabel="Save venue"
      footerNote="Upcoming sessions here will show the changes."
      form={form}
      sendRequest={values =>
        api.updateVenue({ venueId, ...pickChangedFields(form.formState.defaultValues, values) })
      }
      successMessage="Venue saved."
      onSuccess={() => navigation.goBack()}
    >
      <VenueFields form={form} />
    </FormScreen>
  );
}
