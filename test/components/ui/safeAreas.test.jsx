import { fireEvent, screen } from '@testing-library/react-native';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { Text } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EmptyState } from '../../../src/components/ui/EmptyState';
import { Footer } from '../../../src/components/ui/Footer';
import { FormContent } from '../../../src/components/ui/FormContent';
import { Screen } from '../../../src/components/ui/Screen';
import { ScrollContent } from '../../../src/components/ui/ScrollContent';
import { renderComponent, SAFE_AREA_INSETS } from '../../support/renderComponent';

const TAB_BAR_HEIGHT = 102;
const FOOTER_HEIGHT = 180;
const content = <Text>Content</Text>;

/** Sums `styleName` over the host ancestors of `content`. */
function getTotalPadding(styleName) {
  let padding = 0;
  for (let element = screen.getByText('Content'); element; element = element.parent) {
    if (typeof element.type === 'string') {
      const { style, contentContainerStyle } = element.props;
      padding += (contentContainerStyle ?? style)?.[styleName] ?? 0;
    }
  }
  return padding;
}

test('Screen starts below the status bar', () => {
  renderComponent(<Screen>{content}</Screen>);

  expect(getTotalPadding('paddingTop')).toBe(SAFE_AREA_INSETS.top);
});

test.each([Footer, ScrollContent, EmptyState, FormContent])(
  '%p ends above the home indicator',
  (Container) => {
    renderComponent(<Container>{content}</Container>);

    expect(getTotalPadding('paddingBottom')).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.bottom);
  },
);

test.each([ScrollContent, EmptyState])('%p ends above the floating tab bar', (Container) => {
  renderComponent(
    <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>
      <Container>{content}</Container>
    </BottomTabBarHeightContext>,
  );

  expect(getTotalPadding('paddingBottom')).toBeGreaterThan(TAB_BAR_HEIGHT);
});

describe('FormContent with the keyboard open', () => {
  test("lets the keyboard cover the footer's bottom inset", () => {
    renderComponent(<FormContent footer={content} />);

    const [stickyView] = screen.UNSAFE_root.findAll((element) => element.props.offset);

    expect(stickyView.props.offset).toEqual({ opened: SAFE_AREA_INSETS.bottom });
  });

  test('scrolls the focused field above the footer', () => {
    renderComponent(<FormContent footer={content} />);

    fireEvent(screen.getByText('Content'), 'layout', {
      nativeEvent: { layout: { height: FOOTER_HEIGHT } },
    });

    const { bottomOffset } = screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
    expect(bottomOffset).toBeGreaterThan(FOOTER_HEIGHT - SAFE_AREA_INSETS.bottom);
  });
});
