import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function RadioRow({ isSelected, ...rowProps }) {
  const accessory = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="border-strong" />
  );

  return <ListRow role="radio" aria-checked={isSelected} accessory={accessory} {...rowProps} />;
}
