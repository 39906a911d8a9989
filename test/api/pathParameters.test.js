import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '../../src/api/client';
import { getConversation, listMessages } from '../../src/api/conversations';
import { getPost, getPublicPost } from '../../src/api/posts';
import { getUserProfile, listUserRatings } from '../../src/api/users';

// These functions receive a route parameter, which any link can set.
test.each([getConversation, getPost, getPublicPost, getUserProfile, listMessages, listUserRatings])(
  '%p keeps its parameter within one path segment',
  async (sendRequest) => {
    const api = new AxiosMockAdapter(apiClient);
    api.onGet().reply(200);

    await sendRequest('../me?');

    expect(api.history.get[0].url).toContain('/..%2Fme%3F');
  },
);
