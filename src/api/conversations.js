import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations} Operations */

/**
 * @param {Operations['listConversations']['parameters']['query']} params
 * @returns {Promise<Schemas['ConversationPage']>}
 */
export function listConversations(params) {
  return apiClient.get('/conversations', { params });
}

/** @returns {Promise<Schemas['Conversation']>} */
export function getConversation(conversationId) {
  return apiClient.get(`/conversations/${encodeURIComponent(conversationId)}`);
}

/** @returns {Promise<Schemas['UnreadCount']>} */
export function getUnreadCount() {
  return apiClient.get('/conversations/unread-count');
}

/**
 * @param {Operations['listMessages']['parameters']['query']} [params]
 * @returns {Promise<Schemas['MessagePage']>}
 */
export function listMessages(conversationId, params) {
  return apiClient.get(`/conversations/${encodeURIComponent(conversationId)}/messages`, { params });
}
