import { CardList } from './CardList';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

/** A Sheet of `{ label, icon, isDestructive, onPress }` actions. Falsy actions are skipped. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <CardList>
        {actions.filter(Boolean).map(action => (
          <MenuRow key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
      </CardList>
    </Sheet>
  );
}
