import { buildCurrentUser } from './factories';
import { chats, otherUser, ownPost, post } from './screenContent';

/**
 * Each scenario has `url`, the other options of renderApp, and `buttonKeys`: the translation keys
 * of the buttons to press, in order. Scenarios are grouped by their route's file in src/app.
 */
export const SCENARIOS_BY_ROUTE = {
  '(auth)/sign-in': [
    { url: '/sign-in', isSignedIn: false },
    { url: '/sign-in', isSignedIn: false, buttonKeys: ['signIn.sendCode'] },
    { url: '/sign-in', isSignedIn: false, buttonKeys: ['signIn.country.buttonLabel'] },
  ],
  '(auth)/verify-code': [{ url: '/verify-code?phoneE164=%2B972502345678', isSignedIn: false }],
  '(auth)/name': [{ url: '/name', user: buildCurrentUser({ displayName: '' }) }],
  '(auth)/location': [{ url: '/location', user: buildCurrentUser({ homePoint: null }) }],
  '(main)/(tabs)/index': [
    { url: '/' },
    { url: '/', isOnline: false },
    { url: '/', buttonKeys: ['feed.search.label'] },
    { url: '/', buttonKeys: ['feed.area.buttonLabel'] },
    {
      url: '/',
      buttonKeys: ['feed.area.buttonLabel', 'feed.area.changeHome', 'pointPicker.showStepper'],
    },
  ],
  '(main)/(tabs)/map': [{ url: '/map' }, { url: '/map', buttonKeys: ['map.clusterLabel'] }],
  '(main)/(tabs)/my-posts': [
    { url: '/my-posts' },
    { url: '/my-posts', buttonKeys: ['myPosts.openMenu'] },
  ],
  '(main)/(tabs)/inbox': [{ url: '/inbox' }],
  '(main)/(tabs)/profile': [
    { url: '/profile' },
    { url: '/profile', buttonKeys: ['displayName.edit'] },
    { url: '/profile', buttonKeys: ['languageSetting.title'] },
    { url: '/profile', buttonKeys: ['signOut.action'] },
  ],
  '(main)/posts/new': [
    { url: '/posts/new' },
    { url: '/posts/new', buttonKeys: ['postEditor.publish'] },
    { url: '/posts/new', buttonKeys: ['postEditor.neededBy.label'] },
    { url: '/posts/new', buttonKeys: ['postEditor.location.label'] },
  ],
  '(main)/posts/[postId]/index': [
    { url: `/posts/${post.id}` },
    { url: `/posts/${post.id}`, buttonKeys: ['postDetail.actions.report'] },
    { url: `/posts/${ownPost.id}` },
    { url: `/posts/${ownPost.id}`, buttonKeys: ['postDetail.actions.delete'] },
    { url: '/posts/failing-request' },
  ],
  '(main)/posts/[postId]/edit': [{ url: `/posts/${ownPost.id}/edit` }],
  '(main)/conversations/[conversationId]/index': [
    { url: chats.open.path },
    { url: chats.open.path, buttonKeys: ['chat.actions.openMenu'] },
    { url: chats.open.path, buttonKeys: ['chat.actions.assignHelper'] },
    { url: chats.assigned.path },
    { url: chats.assigned.path, buttonKeys: ['chat.actions.completePost'] },
    { url: chats.blocked.path },
  ],
  '(main)/conversations/[conversationId]/rate': [{ url: `${chats.done.path}/rate` }],
  '(main)/users/[userId]': [
    { url: `/users/${otherUser.id}` },
    { url: `/users/${otherUser.id}`, buttonKeys: ['userProfile.menu', 'userProfile.block'] },
  ],
  '(main)/settings/alerts': [{ url: '/settings/alerts' }],
  '(main)/settings/blocked-users': [{ url: '/settings/blocked-users' }],
  '(main)/settings/delete-account': [{ url: '/settings/delete-account' }],
  '(main)/settings/email': [{ url: '/settings/email' }],
  '(main)/settings/notifications': [{ url: '/settings/notifications' }],
  '(main)/settings/safety': [{ url: '/settings/safety' }],
  'p/[slug]': [{ url: `/p/${post.publicSlug}`, isSignedIn: false }],
  '+not-found': [{ url: '/unknown' }],
};
