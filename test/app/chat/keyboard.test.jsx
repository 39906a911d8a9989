import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createChatFixture } from '../../support/chat';

const REGULAR_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const COMPACT_WINDOW_OVERRIDES = [{ width: 320, height: 568 }, { fontScale: 2 }];

async function queryPostHeader({ isKeyboardVisible, ...windowOverrides }) {
  Dimensions.set({ window: { ...REGULAR_WINDOW, ...windowOverrides } });
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: isKeyboardVisible }));
  const chat = createChatFixture();
  await chat.openApp();
  return screen.queryByText(chat.conversation.post.title);
}

test.each(COMPACT_WINDOW_OVERRIDES)(
  'hides the post header while typing at %j',
  async (overrides) => {
    expect(await queryPostHeader({ ...overrides, isKeyboardVisible: true })).toBeNull();
  },
);

test.each(COMPACT_WINDOW_OVERRIDES)(
  'shows the post header without the keyboard at %j',
  async (overrides) => {
    expect(await queryPostHeader({ ...overrides, isKeyboardVisible: false })).toBeOnTheScreen();
  },
);

test('keeps the post header while typing in a regular window', async () => {
  expect(await queryPostHeader({ isKeyboardVisible: true })).toBeOnTheScreen();
});
