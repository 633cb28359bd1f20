import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';

export function VenueRow({ venue, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon="map-marker-outline" />}
      title={venue.name}
      subtitle={venue.address}
      {...rowProps}
    />
  );
}
