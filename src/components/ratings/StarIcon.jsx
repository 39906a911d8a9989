import { Icon } from '../ui/Icon';

export function StarIcon({ isFilled, size }) {
  if (isFilled) {
    return <Icon name="star" color="star" size={size} />;
  }
  return <Icon name="star-outline" color="border-strong" size={size} />;
}
