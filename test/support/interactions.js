import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates } from './timers';

// Covers a mocked response and the delay between two sheets.
const SETTLE_DURATION_MS = 200;

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressAndFlush(name) {
  await pressButton(name);
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(SETTLE_DURATION_MS);
}
