/** An array entry is the prefix of the function entries below it, for invalidation. */
export const queryKeys = {
  capabilities: ['capabilities'],
  currentUser: ['currentUser'],
  alertSettings: ['alertSettings'],
  emailAddress: ['emailAddress'],
  position: ['position'],
  neighborhood: (point) => ['neighborhood', point],
  publicPost: (slug) => ['publicPost', slug],

  users: ['users'],
  blockedUsers: ['users', 'blocked'],
  user: (userId) => ['users', 'detail', userId],
  userRatings: (userId) => ['users', 'ratings', userId],

  posts: ['posts'],
  feed: (filters) => ['posts', 'feed', filters],
  pins: (filters) => ['posts', 'pins', filters],
  myPostLists: ['posts', 'own'],
  myPosts: (status) => ['posts', 'own', status],
  postDetails: ['posts', 'detail'],
  post: (postId) => ['posts', 'detail', postId],

  conversations: ['conversations'],
  inbox: ['conversations', 'inbox'],
  unreadCount: ['conversations', 'unreadCount'],
  postConversations: (postId) => ['conversations', 'post', postId],
  conversation: (conversationId) => ['conversations', 'detail', conversationId],

  messages: ['messages'],
  conversationMessages: (conversationId) => ['messages', conversationId],
};
