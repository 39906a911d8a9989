import account from './account.json';
import chat from './chat.json';
import common from './common.json';
import feed from './feed.json';
import posts from './posts.json';

export default { ...account, ...chat, ...common, ...feed, ...posts };
