import { CardList } from '../../../components/CardList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';

const TILE_PROPS_BY_STATUS = {
  valid: { icon: 'check', tone: 'success' },
  duplicate: { icon: 'content-duplicate', tone: 'neutral' },
  header: { icon: 'table-row', tone: 'neutral' },
  invalid: { icon: 'alert-circle-outline', tone: 'error' },
};

function describeEntry({ status, text, name, email }) {
  switch (status) {
    case 'valid':
      return name ? { title: name, subtitle: email } : { title: email };
    case 'duplicate':
      return { title: email, subtitle: 'Listed again. Invited once.' };
    case 'header':
      return { title: text, subtitle: 'Column headings, skipped.' };
    default:
      return {
        title: text,
        subtitle: text.includes('@') ? "This isn't a complete address." : 'No email address here.',
      };
  }
}

/** Shows how each of the `entries` of parseEmailAddressList was read. */
export function AddressEntryList({ entries }) {
  return (
    <CardList>
      {entries.map((entry, index) => (
        <ListRow
          key={index}
          leading={<IconTile {...TILE_PROPS_BY_STATUS[entry.status]} />}
          {...describeEntry(entry)}
        />
      ))}
    </CardList>
  );
}
