import { randomInt } from 'node:crypto';

import { API_URL } from './addresses';

// Sequential from a random start, because two independent random numbers can be equal.
let subscriberNumber = randomInt(2_000_000, 9_000_000);

/** Calls the real server as `user` (null for a visitor). Throws on an error status. */
export async function callApi(user, method, path, body) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'X-Forwarded-For': `127.1.${randomInt(256)}.${randomInt(1, 255)}`,
      ...(user && { Authorization: `Token ${user.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

export function createPhoneNumber() {
  subscriberNumber += 1;
  return `+97252${subscriberNumber}`;
}

/** Returns a point in the Pacific, far from the demo data and from other tests' posts. */
export function createIsolatedPoint() {
  return { lat: randomInt(-50_000, 18_000) / 1000, lng: randomInt(-175_000, -105_000) / 1000 };
}

/** Lists what a dev sender ('sms', 'push' or 'mail') has recorded, newest first. */
export async function listDevRecords(senderName, filters) {
  const path = `/dev/${senderName}?${new URLSearchParams(filters)}`;
  return (await callApi(null, 'GET', path)).results;
}

export async function getLatestCode(phoneE164) {
  const [sms] = await listDevRecords('sms', { to: phoneE164 });
  return sms.text.match(/\d{6}/)[0];
}

/** Signs up through the API. Returns the CurrentUser with its `token`. */
export async function createUser({
  displayName = 'Dana L.',
  homePoint = createIsolatedPoint(),
} = {}) {
  const phone = createPhoneNumber();
  await callApi(null, 'POST', '/auth/request-code', { phoneE164: phone });
  const code = await getLatestCode(phone);
  const { token } = await callApi(null, 'POST', '/auth/verify', { phone, code });
  const user = await callApi({ token }, 'PATCH', '/me', {
    displayName,
    homePoint: homePoint ?? undefined,
  });
  return { ...user, token };
}

export function createNearbyUser(user, displayName = 'Avi M.') {
  return createUser({ displayName, homePoint: user.homePoint });
}

export function createPost(author, overrides) {
  return callApi(author, 'POST', '/posts', {
    category: 'moving',
    title: 'Two hands to carry a sofa',
    body: 'Second floor, no elevator.',
    point: author.homePoint,
    ...overrides,
  });
}

export function createOffer(helper, post) {
  return callApi(helper, 'POST', `/posts/${post.id}/offers`);
}

/** Creates two users, a post and an offer on it. */
export async function createOfferScenario() {
  const requester = await createUser();
  const helper = await createNearbyUser(requester);
  const post = await createPost(requester);
  const conversation = await createOffer(helper, post);
  return { requester, helper, post, conversation };
}
