import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useErrorReporter, useServices } from '../../../services/ServicesContext';

/** Returns a function that opens the phone's maps app at the address of `venue`. */
export function useDirections(venue) {
  const { linkService } = useServices();
  const reportError = useErrorReporter();
  return () =>
    linkService
      .openMaps(venue.address)
      .catch(error => reportError(error, "Couldn't open a maps app on this phone."));
}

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
