import { createChatFixture } from './chat';
import { buildCurrentUser, buildPage, buildPost, buildUser, CURRENT_USER_ID } from './factories';

export const otherUser = buildUser({
  displayName: 'אבי מזרחי',
  ratingAverage: 4.8,
  ratingCount: 12,
  helpedCount: 9,
  createdAt: '2026-03-15T10:00:00Z',
  isBlockedByMe: false,
});
export const post = buildPost({ author: otherUser, neededBy: '2099-01-10', offerCount: 2 });
export const ownPost = buildPost({
  author: buildCurrentUser(),
  category: 'handyman',
  title: 'מקדחה לשעה, לתליית מדף',
  offerCount: 1,
});

const postAtSamePoint = buildPost({ category: 'tech', title: 'The printer will not connect' });
const rating = {
  id: 'rating-1',
  rater: buildUser({ displayName: 'Miriam K.' }),
  stars: 5,
  comment: 'Came within the hour, with his own tools.',
  createdAt: '2026-12-01T10:00:00Z',
};

function createChat(conversationFields) {
  const fixture = createChatFixture({ otherUser, presence: 'online', ...conversationFields });
  fixture.storeMessage({ text: 'היי! יש לי מקדחה, מתי נוח?' });
  return fixture;
}

export const chats = {
  open: createChat({ unreadCount: 2 }),
  assigned: createChat({ isAssignedHelper: true, post: { status: 'in_progress' } }),
  done: createChat({ isAssignedHelper: true, post: { status: 'done' } }),
  blocked: createChat({ canSend: false, isBlockedByMe: true }),
};
chats.assigned.storeMessage({ text: 'Today at six?', senderId: CURRENT_USER_ID });

/** Mocks the responses of an account that has content on every screen. */
export function mockContentResponses(api) {
  const nearbyPosts = [post, postAtSamePoint];
  const responses = {
    '/posts': buildPage(nearbyPosts),
    '/posts/pins': { results: nearbyPosts, isTruncated: false },
    [`/posts/${post.id}`]: post,
    [`/posts/${ownPost.id}`]: ownPost,
    [`/public/posts/${post.publicSlug}`]: post,
    '/me/posts': buildPage([ownPost]),
    '/me/blocks': buildPage([otherUser]),
    [`/users/${otherUser.id}`]: otherUser,
    [`/users/${otherUser.id}/ratings`]: buildPage([rating]),
    '/conversations': buildPage([chats.open.conversation]),
    '/conversations/unread-count': { unreadCount: 2 },
  };
  for (const { conversation, server, path } of Object.values(chats)) {
    responses[path] = conversation;
    responses[`${path}/messages`] = { results: server.getHistory(conversation.id), hasMore: false };
  }
  Object.entries(responses).forEach(([url, body]) => api.onGet(url).reply(200, body));
}
