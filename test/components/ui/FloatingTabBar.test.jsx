import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FloatingTabBar } from '../../../src/components/ui/FloatingTabBar';
import { SAFE_AREA_INSETS } from '../../support/renderComponent';

const navigation = { emit: jest.fn(), navigate: jest.fn() };

beforeEach(() => {
  render(
    <FloatingTabBar
      state={{ index: 0, routes: [{ key: 'feed-key', name: 'index' }] }}
      descriptors={{ 'feed-key': { options: { title: 'Feed', iconName: 'home' } } }}
      navigation={navigation}
      insets={SAFE_AREA_INSETS}
    />,
  );
});

test("has the role that the platform's screen reader knows", () => {
  const roleProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

  expect(screen.UNSAFE_queryByProps(roleProps)).not.toBeNull();
});

test('floats above the home indicator', () => {
  expect(screen.root).toHaveStyle({ paddingBottom: SAFE_AREA_INSETS.bottom });
});

test('emits tabPress for the selected tab, which scrolls its list to the top', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));

  expect(navigation.emit.mock.lastCall[0]).toMatchObject({ type: 'tabPress', target: 'feed-key' });
});
