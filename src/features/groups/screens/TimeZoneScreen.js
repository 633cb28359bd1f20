import { rawTimeZones } from '@vvo/tzdb';
import { useState } from 'react';

import { formatTimeZoneName } from '@courtfolk/functions/domain';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SearchScreen } from '../../../components/SearchScreen';
import { sortByText } from '../../../utils/text';
import { TIME_ZONE_KEYWORDS } from '../timeZoneKeywords';

// @vvo/tzdb lists only the zones of countries.
const UTC_ZONE = {
  id: 'UTC',
  title: 'UTC',
  subtitle: 'Coordinated Universal Time · GMT all year',
  aliases: ['Etc/UTC', 'Etc/UCT', 'Etc/GMT', 'Etc/Universal', 'Etc/Zulu', 'GMT'],
  keywords: [],
};

/** The commas let a query such as "Boston, MA" match. */
function getSearchText({ title, subtitle, aliases, keywords }) {
  // With their region, the islands' ids would all match "Pacific time".
  const ids = aliases.map(id => id.replace('Pacific/', '')).flatMap(id => [id, id.replace(/_/g, ' ')]);
  return [title, subtitle, ...ids, ...keywords, ''].join(', ');
}

function describeZone({
  name,
  group,
  countryName,
  mainCities,
  alternativeName,
  abbreviation,
  dstAbbreviation,
}) {
  return {
    id: name,
    title: formatTimeZoneName(name),
    subtitle: [countryName, mainCities.join(', ')].filter(Boolean).join(' · '),
    aliases: group,
    keywords: [
      alternativeName,
      'standard time zone',
      abbreviation,
      dstAbbreviation,
      TIME_ZONE_KEYWORDS[name],
    ],
  };
}

/** Returns the zone of `selectedTimeZone`, which can be an alias, then UTC, then the others by name. */
function listTimeZones(selectedTimeZone) {
  const zones = [UTC_ZONE, ...sortByText(rawTimeZones.map(describeZone), 'title')];
  const selectedZone =
    zones.find(zone => zone.id === selectedTimeZone) ??
    zones.find(zone => zone.aliases.includes(selectedTimeZone));
  if (!selectedZone) {
    return zones;
  }
  // The row keeps the alias, so that choosing it again is not an edit.
  return [
    { ...selectedZone, id: selectedTimeZone, isSelected: true },
    ...zones.filter(zone => zone !== selectedZone),
  ];
}

export function TimeZoneScreen({ navigation, route }) {
  const [zones] = useState(() => listTimeZones(route.params.selectedTimeZone));

  function renderZone(zone) {
    return (
      <ListRow
        role="radio"
        aria-checked={Boolean(zone.isSelected)}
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
