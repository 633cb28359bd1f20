import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function MenuRow({ label, icon, isDestructive, ...rowProps }) {
  const color = isDestructive ? 'error' : 'text';
  return (
    <ListRow
      leading={<Icon name={icon} size={24} color={color} />}
      title={label}
      titleColor={color}
      {...rowProps}
    />
  );
}
