import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, I18nManager, Pressable, ScrollView } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';

import { AppText } from '../../src/components/ui/AppText';
import { AppTextInput } from '../../src/components/ui/AppTextInput';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { UserText } from '../../src/components/ui/UserText';
import colors from '../../src/constants/colors.json';
import { SHADOWS } from '../../src/constants/theme';
import { enableNativeStyles } from '../support/nativeStyles';
import { listSourceClasses } from '../support/sourceClasses';

jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  default: { getColorScheme: () => 'light', addListener() {}, removeListeners() {} },
}));

enableNativeStyles();

function hasNativeStyle(className) {
  render(<Pressable role="button" className={className} />);
  fireEvent(screen.getByRole('button'), 'pressIn');

  const values = Object.values(screen.getByRole('button').props.style ?? {});
  return values.length > 0 && !values.includes(undefined) && !getWarnings().has(className);
}

describe('classes', () => {
  test('every class in src resolves to a native style', () => {
    const classNames = listSourceClasses();

    expect(classNames).toContain('min-h-11');
    expect(classNames.filter((className) => !hasNativeStyle(className))).toEqual([]);
  });

  test('a misspelled class does not resolve', () => {
    expect(hasNativeStyle('bg-surfce')).toBe(false);
  });

  test.each([
    ['pointer-events-none', { pointerEvents: 'none' }],
    ['min-h-11', { minHeight: 44 }],
    ['min-h-[52px]', { minHeight: 52 }],
    ['start-4', { insetInlineStart: 16 }],
    ['end-4', { insetInlineEnd: 16 }],
    ['ps-4', { paddingStart: 16 }],
  ])('%s is %j', (className, expectedStyle) => {
    render(<Pressable role="button" className={className} />);

    expect(screen.getByRole('button')).toHaveStyle(expectedStyle);
  });

  test('className merges with an inline style', () => {
    render(<Card testID="card" />);

    expect(screen.getByTestId('card')).toHaveStyle({ padding: 16, ...SHADOWS.card });
  });

  test('contentContainerClassName styles the content of a ScrollView', () => {
    render(<ScrollView testID="scroll-view" contentContainerClassName="grow" />);

    expect(screen.getByTestId('scroll-view')).toHaveProp('contentContainerStyle', { flexGrow: 1 });
  });

  test('a button dims only while it is pressed', () => {
    render(<Button label="Publish" onPress={jest.fn()} />);

    fireEvent(screen.getByRole('button'), 'pressIn');
    expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.7);

    fireEvent(screen.getByRole('button'), 'pressOut');
    expect(screen.getByRole('button').props.style.opacity).toBeUndefined();
  });
});

describe('text alignment', () => {
  test.each([
    { value: 'סולם', isRtlLayout: false, expectedAlignment: 'right' },
    { value: 'Ladder', isRtlLayout: true, expectedAlignment: 'left' },
    { value: '', isRtlLayout: true, expectedAlignment: 'right' },
  ])(
    'an input aligns "$value" $expectedAlignment when isRTL is $isRtlLayout',
    ({ value, isRtlLayout, expectedAlignment }) => {
      I18nManager.isRTL = isRtlLayout;

      render(<AppTextInput aria-label="Title" value={value} />);

      expect(screen.getByLabelText('Title')).toHaveProp('textAlign', expectedAlignment);
    },
  );

  // Text swaps left and right in a right-to-left layout, so 'left' is the layout's start.
  test.each([
    { text: 'Ladder', isRtlLayout: false, textAlign: 'left', writingDirection: 'ltr' },
    { text: 'סולם', isRtlLayout: false, textAlign: 'right', writingDirection: 'rtl' },
    { text: 'Ladder', isRtlLayout: true, textAlign: 'right', writingDirection: 'ltr' },
    { text: 'סולם', isRtlLayout: true, textAlign: 'left', writingDirection: 'rtl' },
  ])(
    'UserText aligns "$text" to its own start when isRTL is $isRtlLayout',
    ({ text, isRtlLayout, ...expectedStyle }) => {
      I18nManager.isRTL = isRtlLayout;

      render(<UserText>{text}</UserText>);

      expect(screen.getByText(text)).toHaveStyle(expectedStyle);
    },
  );
});

test("class colors and text colors follow each change of the system's color scheme", () => {
  AppState.currentState = 'active';
  render(
    <Card testID="card">
      <AppText>Ladder</AppText>
    </Card>,
  );

  for (const colorScheme of ['dark', 'light']) {
    act(() => DeviceEventEmitter.emit('appearanceChanged', { colorScheme }));

    const { surface, foreground } = colors[colorScheme];
    expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: surface.toLowerCase() });
    expect(screen.getByText('Ladder')).toHaveStyle({ color: foreground });
  }
});
