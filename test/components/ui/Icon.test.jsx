import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { Icon } from '../../../src/components/ui/Icon';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

test.each(['arrow-back', 'chevron-forward', 'send'])(
  'mirrors %s in a right-to-left layout',
  (name) => {
    I18nManager.isRTL = true;

    render(<Icon name={name} />);

    expect(screen.root).toHaveStyle(MIRRORED_STYLE);
  },
);

test.each([
  ['arrow-back', false],
  ['checkmark', true],
  ['caret-back', true],
])('does not mirror %s when isRTL is %s', (name, isRtlLayout) => {
  I18nManager.isRTL = isRtlLayout;

  render(<Icon name={name} />);

  expect(screen.root).not.toHaveStyle(MIRRORED_STYLE);
});
