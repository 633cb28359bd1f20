import { CardList } from './CardList';
import { MenuRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A Sheet of `{ label, icon, isDestructive, onPress }` actions. Falsy actions are skipped.
 * `onSelect` is called before any action's `onPress`.
 */
export function ActionSheet({ actions, onSelect, ...sheetProps }) {
  function runAction(action) {
    onSelect?.();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <CardList>
        {actions.filter(Boolean).map(action => (
          <MenuRow key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
      </CardList>
    </Sheet>
  );
}
