import { startChatClient } from './support/chatClient';
import { createServerProcess, prepareServerOptions } from './support/serverProcess';
import { waitUntil } from './support/waitUntil';

const SETUP_TIMEOUT_MS = 600_000;
// Below the limit of 60 messages a minute.
const MESSAGE_COUNT = 50;

let servers = [];
let api;
let requesterClient;
let helperClient;

beforeAll(async () => {
  const options = prepareServerOptions();
  servers = await Promise.all([createServerProcess(options), createServerProcess(options)]);
  await Promise.all(servers.map((server) => server.start()));

  // The end-to-end API helpers read the port when they load. This process is never killed.
  process.env.E2E_PORT = String(servers[0].port);
  api = require('../../e2e/support/api');
}, SETUP_TIMEOUT_MS);

beforeEach(async () => {
  const { requester, helper, conversation } = await api.createOfferScenario();
  requesterClient = await startChatClient({
    user: requester,
    conversation,
    serverPort: servers[0].port,
  });
  helperClient = await startChatClient({ user: helper, conversation, serverPort: servers[1].port });
});

afterEach(() => {
  requesterClient?.stop();
  helperClient?.stop();
});

afterAll(() => Promise.all(servers.map((server) => server.kill())));

function sendNumberedTexts(client, prefix) {
  const texts = Array.from({ length: MESSAGE_COUNT }, (_, index) => `${prefix} ${index}`);
  texts.forEach((text) => client.sendText(text));
  return texts;
}

async function dropConnectionsAt(client, unsentCounts) {
  for (const unsentCount of unsentCounts) {
    await waitUntil(() => client.getUnsentCount() <= unsentCount);
    client.proxy.dropConnections();
  }
}

async function restartHelperServer() {
  await servers[1].kill();
  helperClient.proxy.dropConnections();
  await servers[1].start();
}

function waitUntilSynced(textCount) {
  return waitUntil(() =>
    [requesterClient, helperClient].every(
      (client) => client.getUnsentCount() === 0 && client.getTexts().length >= textCount,
    ),
  );
}

test('delivers every message once and in order through dropped connections and a crash', async () => {
  const requesterTexts = sendNumberedTexts(requesterClient, 'requester');
  const helperTexts = sendNumberedTexts(helperClient, 'helper');

  const requesterFaults = dropConnectionsAt(requesterClient, [45, 30, 15]);
  await dropConnectionsAt(helperClient, [45]);
  await waitUntil(() => helperClient.getUnsentCount() <= 35);
  expect(helperClient.getUnsentCount()).toBeGreaterThan(0);
  await restartHelperServer();
  await requesterFaults;
  await waitUntilSynced(2 * MESSAGE_COUNT);

  const texts = requesterClient.getTexts();
  expect(texts.filter((text) => text.startsWith('requester'))).toEqual(requesterTexts);
  expect(texts.filter((text) => text.startsWith('helper'))).toEqual(helperTexts);
  expect(helperClient.getTexts()).toEqual(texts);
});

test('stores one row and counts one unread when the ack is lost and the server restarts', async () => {
  const getUnreadCount = async () =>
    (await api.callApi(requesterClient.user, 'GET', '/conversations/unread-count')).unreadCount;
  const initialUnreadCount = await getUnreadCount();
  helperClient.proxy.blockResponses();
  helperClient.sendText('On my way');
  await waitUntil(() => requesterClient.getTexts().length === 1);
  expect(helperClient.getUnsentCount()).toBe(1);

  await restartHelperServer();
  await waitUntilSynced(1);

  expect(helperClient.getTexts()).toEqual(['On my way']);
  expect(await getUnreadCount()).toBe(initialUnreadCount + 1);
});

test('reports the rejected token after a sign-out through the other process', async () => {
  await api.callApi(helperClient.user, 'POST', '/auth/logout');

  await waitUntil(() => helperClient.onTokenRejected.mock.calls.length > 0);

  expect(helperClient.onTokenRejected).toHaveBeenCalledTimes(1);
  expect(requesterClient.onTokenRejected).not.toHaveBeenCalled();
});
