import { fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Text } from 'react-native';

import { AppModal } from '../../../src/components/ui/AppModal';
import {
  MODAL_DISMISS_DELAY_MS,
  ModalQueueProvider,
} from '../../../src/providers/ModalQueueProvider';
import { advanceTime } from '../../support/timers';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

function Modals({ names, onClose }) {
  return (
    <ModalQueueProvider>
      {names.map((name) => (
        <AppModal key={name} onClose={onClose}>
          <Text>{name}</Text>
        </AppModal>
      ))}
    </ModalQueueProvider>
  );
}

function getPresentedNames() {
  return screen.queryAllByRole('text').map((element) => element.props.children);
}

beforeEach(() => useIsFocused.mockReturnValue(true));

test('keeps the open modal when a second one mounts', async () => {
  render(<Modals names={['first']} />);

  screen.rerender(<Modals names={['second', 'first']} />);
  await advanceTime(MODAL_DISMISS_DELAY_MS);

  expect(getPresentedNames()).toEqual(['first']);
});

test('presents the next modal only after the previous one is dismissed', async () => {
  render(<Modals names={['first']} />);

  screen.rerender(<Modals names={['second']} />);
  expect(getPresentedNames()).toEqual([]);

  await advanceTime(MODAL_DISMISS_DELAY_MS);
  expect(getPresentedNames()).toEqual(['second']);
});

test('hides while its screen is not focused', async () => {
  render(<Modals names={['first']} />);

  useIsFocused.mockReturnValue(false);
  screen.rerender(<Modals names={['first']} />);
  expect(getPresentedNames()).toEqual([]);

  useIsFocused.mockReturnValue(true);
  screen.rerender(<Modals names={['first']} />);
  await advanceTime(MODAL_DISMISS_DELAY_MS);
  expect(getPresentedNames()).toEqual(['first']);
});

test.each([
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('closes on %s', (_description, eventName) => {
  const onClose = jest.fn();
  render(<Modals names={['first']} onClose={onClose} />);

  fireEvent(screen.getByText('first'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
