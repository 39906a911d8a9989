import { getContentDirection, getLayoutDirection } from '../../utils/direction';
import { AppText } from './AppText';

/**
 * A string written by a user. It runs and aligns in its own direction in either layout.
 * Pass `align` to keep a short label beside its icon or avatar.
 */
export function UserText({ children, align, ...props }) {
  const direction = getContentDirection(children);
  const naturalAlign = direction === getLayoutDirection() ? 'start' : 'end';

  return (
    <AppText direction={direction} align={align ?? naturalAlign} {...props}>
      {children}
    </AppText>
  );
}
