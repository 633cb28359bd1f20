import { useNavigation, useRoute } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { Button, TextButton } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import { Field } from '../../../../components/Field';
import { Icon } from '../../../../components/Icon';
import { PickerSelect } from '../../../../components/PickerSelect';
import { Row } from '../../../../components/Row';
import { useRouteResultField } from '../../../../forms/fieldHooks';

const MAX_VENUE_CHIP_COUNT = 6;

/** Chips for a few venues, and a picker for many. `venueId` can be a venue that was just deleted. */
function VenueChoice({ venues, venueId, onChange }) {
  if (venues.length <= MAX_VENUE_CHIP_COUNT) {
    return (
      <Row role="radiogroup" aria-label="Venue" isWrapping>
        {venues.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === venueId} onPress={() => onChange(id)} />
        ))}
      </Row>
    );
  }

  const options = venues.map(venue => ({ value: venue.id, label: venue.name }));
  const hasSelection = venues.some(venue => venue.id === venueId);
  return (
    <PickerSelect
      label="Venue"
      options={hasSelection ? options : [{ value: venueId, label: 'Choose a venue' }, ...options]}
      value={venueId}
      onChange={onChange}
      leading={<Icon name="map-marker-outline" color="textMuted" />}
    />
  );
}

/** A venue that was just added inline is not deleted, although the listener can still lack it. */
export function useIsVenueDeleted(control, venues) {
  const venueId = useWatch({ control, name: 'venueId' });
  const addedVenueId = useRoute().params.venueId;
  return venueId !== '' && venueId !== addedVenueId && !venues.some(venue => venue.id === venueId);
}

export function VenueField({ control, venues }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { field, fieldState } = useRouteResultField(control, 'venueId');
  const isDeleted = useIsVenueDeleted(control, venues);
  const errorMessage = isDeleted
    ? 'That venue was deleted. Choose or add another.'
    : fieldState.error?.message;
  const addProps = {
    label: 'Add venue',
    icon: 'plus',
    onPress: () =>
      navigation.navigate('AddVenue', { groupId: route.params.groupId, resultRouteName: route.name }),
  };

  if (venues.length === 0) {
    return (
      <Field label="Venue" hint="Add one to continue" errorMessage={isDeleted && errorMessage}>
        <Button variant="inverse" {...addProps} />
      </Field>
    );
  }
  return (
    <Field label="Venue" action={<TextButton {...addProps} />} errorMessage={errorMessage}>
      <VenueChoice venues={venues} venueId={field.value} onChange={field.onChange} />
    </Field>
  );
}
