import { render, screen } from '@testing-library/react-native';

import { AppText } from '../../../src/components/ui/AppText';

test.each([
  ['caption', 2],
  ['body', 2],
  ['title', 1.5],
  ['display', 1.5],
])('%s follows the system font up to a scale of %d', (variant, expectedScale) => {
  render(<AppText variant={variant}>Ladder</AppText>);

  expect(screen.getByText('Ladder')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
