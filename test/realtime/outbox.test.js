import { randomUUID } from 'node:crypto';

import { MAX_BACKOFF_DELAY_MS } from '../../src/realtime/backoff';
import { createOutbox } from '../../src/realtime/outbox';
import { ACK_TIMEOUT_MS } from '../../src/realtime/socketClient';
import { buildError } from '../support/factories';
import { createMemoryStore } from '../support/memoryStore';
import { connectSocketClient, getTexts, ROUND_TRIP_MS } from '../support/realtime';

const CONVERSATION_ID = randomUUID();

jest.useFakeTimers();

async function createOutboxFixture() {
  const { server, socketClient } = await connectSocketClient();
  const onMessageSent = jest.fn();
  const outbox = createOutbox({
    store: createMemoryStore(),
    socketClient,
    generateId: randomUUID,
    onMessageSent,
  });
  return { outbox, server, onMessageSent };
}

test('reports the stored message and removes its entry on ack', async () => {
  const { outbox, server, onMessageSent } = await createOutboxFixture();

  outbox.enqueueMessage(CONVERSATION_ID, 'On my way');
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

  expect(onMessageSent.mock.calls).toEqual([[server.messages[0]]]);
  expect(outbox.getEntries()).toEqual([]);
});

test('sends the next message only after the previous ack', async () => {
  const { outbox, server } = await createOutboxFixture();
  server.ackDelayMs = 1000;

  outbox.enqueueMessage(CONVERSATION_ID, 'first');
  outbox.enqueueMessage(CONVERSATION_ID, 'second');
  await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

  expect(getTexts(server.getPayloads('message:send'))).toEqual(['first']);
});

test('sends the messages that were queued offline in order after reconnect', async () => {
  const { outbox, server } = await createOutboxFixture();
  const texts = ['first', 'second', 'third'];
  server.setOffline(true);
  texts.forEach((text) => outbox.enqueueMessage(CONVERSATION_ID, text));

  server.setOffline(false);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(getTexts(server.messages)).toEqual(texts);
});

test('resends with the same clientId after an ack timeout', async () => {
  const { outbox, server } = await createOutboxFixture();
  server.ackDelayMs = 2 * ACK_TIMEOUT_MS;
  const { clientId } = outbox.enqueueMessage(CONVERSATION_ID, 'On my way');

  server.ackDelayMs = 0;
  await jest.advanceTimersByTimeAsync(ACK_TIMEOUT_MS + MAX_BACKOFF_DELAY_MS);

  expect(server.getPayloads('message:send')).toMatchObject([{ clientId }, { clientId }]);
  expect(outbox.getEntries()).toEqual([]);
});

test('retries after service_unavailable and keeps the order', async () => {
  const { outbox, server } = await createOutboxFixture();
  server.sendError = buildError('service_unavailable');
  outbox.enqueueMessage(CONVERSATION_ID, 'first');
  outbox.enqueueMessage(CONVERSATION_ID, 'second');

  server.sendError = null;
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(getTexts(server.messages)).toEqual(['first', 'second']);
});

describe('a refused message', () => {
  async function createRefusedFixture() {
    const fixture = await createOutboxFixture();
    fixture.server.sendError = buildError('rate_limited', { retryAfterSeconds: 12 });
    const entry = fixture.outbox.enqueueMessage(CONVERSATION_ID, 'refused');
    fixture.outbox.enqueueMessage(CONVERSATION_ID, 'accepted');
    fixture.server.sendError = null;
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);
    return { ...fixture, entry };
  }

  test('stays in the outbox with its error', async () => {
    const { outbox } = await createRefusedFixture();

    expect(outbox.getEntries()).toMatchObject([
      { text: 'refused', error: { code: 'rate_limited', retryAfterSeconds: 12 } },
    ]);
  });

  test('does not block the messages after it', async () => {
    const { server } = await createRefusedFixture();

    expect(getTexts(server.messages)).toEqual(['accepted']);
  });

  test('is retried with its original clientId', async () => {
    const { outbox, server, entry } = await createRefusedFixture();

    outbox.retryEntry(entry);
    await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

    expect(server.messages.at(-1)).toMatchObject({ text: 'refused', clientId: entry.clientId });
  });

  test('can be discarded', async () => {
    const { outbox, entry } = await createRefusedFixture();

    await outbox.discardEntry(entry);

    expect(outbox.getEntries()).toEqual([]);
  });
});
