import { render, screen } from '@testing-library/react-native';

import { CountBadge } from '../../../src/components/ui/CountBadge';

test.each([0, undefined])('renders nothing for a count of %s', (count) => {
  render(<CountBadge count={count} />);

  expect(screen.toJSON()).toBeNull();
});

test.each([
  [99, '99'],
  [100, '99+'],
])('shows a count of %i as %s', (count, expectedText) => {
  render(<CountBadge count={count} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
