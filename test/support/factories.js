import { randomUUID } from 'node:crypto';

export const HOME_POINT = { lat: 32.08, lng: 34.78 };
export const CURRENT_USER_ID = '00000000-0000-4000-8000-000000000001';

export function buildUser(overrides) {
  return {
    id: randomUUID(),
    displayName: 'Avi M.',
    photoUrl: null,
    ratingAverage: null,
    ratingCount: 0,
    isVerified: true,
    isDeleted: false,
    ...overrides,
  };
}

export function buildCurrentUser(overrides) {
  return buildUser({
    id: CURRENT_USER_ID,
    displayName: 'Dana L.',
    phoneE164: '+972502345678',
    homePoint: HOME_POINT,
    neighborhoodLabel: 'Florentin, Tel Aviv',
    language: 'system',
    timeZone: 'Asia/Jerusalem',
    notificationSettings: {
      offersEnabled: true,
      messagesEnabled: true,
      statusChangesEnabled: true,
    },
    ...overrides,
  });
}

/** Builds a PostDetail whose author is another user. */
export function buildPost(overrides) {
  return {
    id: randomUUID(),
    author: buildUser(),
    category: 'moving',
    title: 'Two hands to carry a sofa',
    body: 'Second floor, no elevator.',
    point: { lat: 32.081, lng: 34.781 },
    neighborhoodLabel: 'Florentin, Tel Aviv',
    neededBy: null,
    status: 'open',
    offerCount: 0,
    publicSlug: 'abcdefgh23',
    shareUrl: 'https://help.example.org/p/abcdefgh23',
    distanceKm: 1.23,
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    helperId: null,
    conversationId: null,
    hasRated: false,
    ...overrides,
  };
}

/** Builds a Conversation whose requester is the current user. `post` overrides are merged. */
export function buildConversation({ post, otherUser = buildUser(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    post: {
      id: randomUUID(),
      title: 'Two hands to carry a sofa',
      category: 'moving',
      status: 'open',
      offerCount: 1,
      isRemoved: false,
      ...post,
    },
    requesterId: CURRENT_USER_ID,
    helperId: otherUser.id,
    otherUser,
    presence: null,
    isAssignedHelper: false,
    hasRated: false,
    canSend: true,
    isBlockedByMe: false,
    lastMessageAt: new Date().toISOString(),
    lastMessagePreview: '',
    lastMessageType: 'offered',
    lastMessageSenderId: otherUser.id,
    lastSequenceNumber: 1,
    unreadCount: 0,
    lastDeliveredSequenceNumber: 0,
    lastReadSequenceNumber: 0,
    ...overrides,
  };
}

export function buildPage(results, nextCursor = null) {
  return { results, nextCursor };
}

export function buildError(code, details) {
  return { code, message: `Test error: ${code}`, ...details };
}
