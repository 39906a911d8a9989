import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../src/components/ui/Button';
import { ToastHost } from '../../../src/components/ui/ToastHost';
import { ToastProvider, useToast } from '../../../src/providers/ToastProvider';
import { renderComponent } from '../../support/renderComponent';
import { advanceTime } from '../../support/timers';

jest.useFakeTimers();

function ToastButtons() {
  const { showToast, showErrorToast } = useToast();

  return (
    <>
      <Button label="success" onPress={() => showToast('Changes saved')} />
      <Button label="error" onPress={() => showErrorToast({ code: 'post_removed' })} />
    </>
  );
}

function showToast(toastType) {
  fireEvent.press(screen.getByRole('button', { name: toastType }));
}

beforeEach(() => {
  renderComponent(
    <ToastProvider>
      <ToastButtons />
      <ToastHost />
    </ToastProvider>,
  );
});

test('announces the message', () => {
  showToast('success');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Changes saved');
});

test.each([
  ['success', 3000],
  ['error', 6000],
])('shows the %s toast for %i ms', async (toastType, durationMs) => {
  showToast(toastType);

  await advanceTime(durationMs - 1);
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await advanceTime(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test("does not hide a new toast on the previous toast's timer", async () => {
  showToast('success');
  await advanceTime(2000);

  showToast('error');
  await advanceTime(2000);

  expect(screen.getByRole('alert')).toHaveTextContent('This request was removed.');
});
