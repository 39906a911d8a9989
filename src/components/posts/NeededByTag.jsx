import { formatNeededBy } from '../../utils/postLabels';
import { Tag } from '../ui/Tag';

export function NeededByTag({ neededBy }) {
  if (!neededBy) {
    return null;
  }
  return <Tag icon="time-outline" tone="warning" label={formatNeededBy(neededBy)} />;
}
