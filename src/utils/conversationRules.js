/** Returns the current user's role in `conversation`: 'requester' or 'helper'. */
export function getOwnRole(conversation) {
  return conversation.helperId === conversation.otherUser.id ? 'requester' : 'helper';
}

/** Returns the next step on the post: 'assignHelper', 'completePost', 'rate' or null. */
export function getPostAction(conversation) {
  const { post, isAssignedHelper } = conversation;

  if (post.status === 'open' && getOwnRole(conversation) === 'requester' && conversation.canSend) {
    return 'assignHelper';
  }
  if (post.status === 'in_progress' && isAssignedHelper) {
    return 'completePost';
  }
  if (post.status === 'done' && isAssignedHelper && !conversation.hasRated) {
    return 'rate';
  }
  return null;
}

export function canUnassignHelper(conversation) {
  return getOwnRole(conversation) === 'requester' && getPostAction(conversation) === 'completePost';
}

/** The server refuses another user's post across a block. */
export function canViewPost(conversation) {
  const hasAccess = conversation.canSend || getOwnRole(conversation) === 'requester';
  return hasAccess && !conversation.post.isRemoved;
}

/** Returns why `canSend` is false: 'deleted', 'blocked' or 'unavailable'. */
export function getReadOnlyReason(conversation) {
  if (conversation.otherUser.isDeleted) {
    return 'deleted';
  }
  return conversation.isBlockedByMe ? 'blocked' : 'unavailable';
}

/** Whether the post is open and the current user has not written in `conversation` yet. */
export function shouldSuggestReplies({ conversation, history, outboxEntries }) {
  const isHistoryComplete = history[0]?.sequenceNumber === 1;
  const hasOwnText = history.some(
    (message) => message.messageType === 'text' && message.senderId !== conversation.otherUser.id,
  );
  const hasWritten = hasOwnText || outboxEntries.length > 0;
  return conversation.post.status === 'open' && isHistoryComplete && !hasWritten;
}
