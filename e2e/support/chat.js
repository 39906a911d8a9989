import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { API_URL } from './addresses';

const ACK_TIMEOUT_MS = 30_000;

/** Emits `event` with each of `payloads` over a new socket of `user`. Throws on an error ack. */
export async function emitEvents(user, event, payloads) {
  const socket = io(API_URL, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    for (const payload of payloads) {
      const ack = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload);
      if (!ack.ok) {
        throw new Error(`${event} was refused: ${ack.error.message}`);
      }
    }
  } finally {
    socket.disconnect();
  }
}

export function sendMessages(user, conversation, texts) {
  const payloads = texts.map((text) => ({
    conversationId: conversation.id,
    clientId: randomUUID(),
    text,
  }));
  return emitEvents(user, 'message:send', payloads);
}

export function getConversationPath(conversation) {
  return `/conversations/${conversation.id}`;
}

export function createNumberedTexts(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

/** Types `text` in the Chat screen's composer and presses the button named `sendLabel`. */
export async function submitMessage(page, text, sendLabel = 'Send') {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: sendLabel, exact: true }).click();
}

export async function scrollMessageList(page, deltaY) {
  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, deltaY);
}

export function getOwnBubble(page, text, deliveryStatus) {
  return page.getByLabel(new RegExp(`^You: ${text}, .+, ${deliveryStatus}$`));
}
