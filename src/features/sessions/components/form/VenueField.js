import { useNavigation, useRoute } from '@react-navigation/native';

import { Chip } from '../../../../components/Chip';
import { Field } from '../../../../components/Field';
import { Icon } from '../../../../components/Icon';
import { PickerSelect } from '../../../../components/PickerSelect';
import { Row } from '../../../../components/Row';
import { useRouteResultField } from '../../../forms/useRouteResultField';

const MAX_VENUE_CHIP_COUNT = 6;

export function VenueField({ control, venues }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { field, fieldState } = useRouteResultField(control, 'venueId');
  const options = venues.map(venue => ({ value: venue.id, label: venue.name }));
  const hasSelection = options.some(option => option.value === field.value);
  const hasPicker = options.length > MAX_VENUE_CHIP_COUNT;

  return (
    <Field
      label="Venue"
      hint={options.length === 0 && 'Add one to continue'}
      errorMessage={fieldState.error?.message}
    >
      {hasPicker && (
        <PickerSelect
          label="Venue"
          options={hasSelection ? options : [{ value: field.value, label: 'Choose a venue' }, ...options]}
          value={field.value}
          onChange={field.onChange}
          leading={<Icon name="map-marker-outline" color="textMuted" />}
        />
      )}
      <Row isWrapping>
        {!hasPicker &&
          options.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === field.value}
              onPress={() => field.onChange(value)}
            />
          ))}
        <Chip
          role="button"
          label="Add venue"
          icon="plus"
          onPress={() =>
            navigation.navigate('AddVenue', { groupId: route.params.groupId, resultRouteName: route.name })
          }
        />
      </Row>
    </Field>
  );
}
