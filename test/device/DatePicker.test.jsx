import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '../../src/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const TODAY = new Date('2031-03-10T00:00');
const PICKED_DATE = new Date('2031-03-20T00:00');
const props = {
  value: TODAY,
  minimumDate: TODAY,
  locale: 'he',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<DatePicker {...props} />);
}

describe('Android', () => {
  beforeEach(() => renderPicker('android'));

  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('opens the system dialog with the minimum date', () => {
    expect(getDialogOptions()).toMatchObject({ mode: 'date', value: TODAY, minimumDate: TODAY });
  });

  test('does not reopen the dialog when its props change', () => {
    screen.rerender(<DatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the picked date', () => {
    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(props.onSelect).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('reports a dismissal', () => {
    getDialogOptions().onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  beforeEach(() => renderPicker('ios'));

  function getCalendarProps() {
    return DateTimePicker.mock.lastCall[0];
  }

  test("shows an inline calendar in the app's language", () => {
    expect(getCalendarProps()).toMatchObject({
      display: 'inline',
      locale: 'he',
      minimumDate: TODAY,
    });
  });

  test('reports only the date that is confirmed', () => {
    act(() => getCalendarProps().onValueChange({}, new Date('2031-04-10T00:00')));
    act(() => getCalendarProps().onValueChange({}, PICKED_DATE));

    fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));

    expect(props.onSelect.mock.calls).toEqual([[PICKED_DATE]]);
  });
});
