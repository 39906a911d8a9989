import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createChatFixture, submitMessage, typeDraft } from '../../support/chat';
import { CURRENT_USER_ID } from '../../support/factories';
import { pressAndFlush } from '../../support/interactions';
import { getTexts } from '../../support/realtime';

test('sends the trimmed draft and clears it', async () => {
  const chat = createChatFixture();
  await chat.openApp();

  await submitMessage('  On my way\n');

  expect(getTexts(chat.server.getPayloads('message:send'))).toEqual(['On my way']);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('triggers a haptic on send', async () => {
  const app = await createChatFixture().openApp();

  await submitMessage('On my way');

  expect(app.services.triggerHaptic).toHaveBeenCalledTimes(1);
});

test('disables Send for a draft of only spaces and invisible marks', async () => {
  await createChatFixture().openApp();

  typeDraft(' \u200F\n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('accepts a draft of 2,000 code points', async () => {
  await createChatFixture().openApp();

  typeDraft('🙂'.repeat(2000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('refuses a draft of 2,001 code points', async () => {
  await createChatFixture().openApp();

  typeDraft('🙂'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Keep it to 2000 characters.')).toBeOnTheScreen();
});

test('keeps a draft per conversation across restarts', async () => {
  const chat = createChatFixture();
  const firstApp = await chat.openApp();
  typeDraft('Half a thought');
  firstApp.unmount();
  const secondApp = await createChatFixture().openApp();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  secondApp.unmount();

  await chat.openApp();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('keeps a four-line draft and Send above the keyboard', async () => {
  await createChatFixture().openApp();
  const fourLineHeight = 4 * 24 * Dimensions.get('window').fontScale;

  typeDraft('one\ntwo\nthree\nfour');

  const keyboardView = screen.getByTestId('chat-keyboard-view');
  expect(keyboardView).toHaveProp('behavior', 'padding');
  expect(keyboardView).toContainElement(screen.getByRole('button', { name: 'Send' }));
  expect(screen.getByLabelText('Message')).toHaveProp('multiline', true);
  expect(screen.getByTestId('composer-field').props.style.maxHeight).toBeGreaterThan(
    fourLineHeight,
  );
});

test.each([
  { role: 'requester', fields: {}, reply: 'Thanks for offering!' },
  { role: 'helper', fields: { helperId: CURRENT_USER_ID }, reply: 'When works for you?' },
])('puts a suggested reply of the $role in the draft', async ({ fields, reply }) => {
  await createChatFixture(fields).openApp();

  await pressAndFlush(reply);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(reply);
});

test('suggests no replies once the user has written', async () => {
  await createChatFixture().openApp();

  await submitMessage('Hello');

  expect(screen.queryByText('Thanks for offering!')).toBeNull();
});
