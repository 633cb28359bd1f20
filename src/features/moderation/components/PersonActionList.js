import { CardList } from '../../../components/CardList';
import { MenuRow } from '../../../components/ListRow';

/** Renders the result of usePersonActions inside a Sheet. */
export function PersonActionList({ actions }) {
  return (
    actions.length > 0 && (
      <CardList>
        {actions.map(action => (
          <MenuRow key={action.label} {...action} />
        ))}
      </CardList>
    )
  );
}
