import { rawTimeZones } from '@vvo/tzdb';
import { useState } from 'react';

import { formatTimeZoneName } from '@courtfolk/functions/domain';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SearchScreen } from '../../../components/SearchScreen';
import { sortByText } from '../../../utils/text';

function getSearchText(zone) {
  return `${zone.id} ${zone.title} ${zone.subtitle} ${zone.alternativeName}`;
}

/** Returns every zone by name, with `selectedTimeZone` first. */
function listTimeZones(selectedTimeZone) {
  const zones = rawTimeZones.map(({ name, countryName, mainCities, alternativeName }) => ({
    id: name,
    title: formatTimeZoneName(name),
    subtitle: [countryName, mainCities.join(', ')].filter(Boolean).join(' · '),
    alternativeName,
    isSelected: name === selectedTimeZone,
  }));
  return [
    ...zones.filter(zone => zone.isSelected),
    ...sortByText(zones, 'title').filter(zone => !zone.isSelected),
  ];
}

export function TimeZoneScreen({ navigation, route }) {
  const [zones] = useState(() => listTimeZones(route.params.selectedTimeZone));

  function renderZone(zone) {
    return (
      <ListRow
        role="radio"
        aria-checked={zone.isSelected}
        title={zone.title}
        subtitle={zone.subtitle}
        trailing={zone.isSelected && <Icon name="check" color="primaryText" />}
        onPress={() => navigation.popTo('EditGroup', { timeZone: zone.id }, { merge: true })}
      />
    );
  }

  return (
    <SearchScreen
      title="Time zone"
      searchLabel="Search by city or country"
      items={zones}
      getSearchText={getSearchText}
      renderItem={renderZone}
    />
  );
}
