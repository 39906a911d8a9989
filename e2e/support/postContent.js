import { formatISO } from 'date-fns/formatISO';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { callApi, createNearbyUser, createPost, createUser } from './api';

// Outside the widest radius around the demo data, so that these posts stay out of Feed screenshots.
const KFAR_SABA_POINT = { lat: 32.175, lng: 34.907 };

export const POST_CONTENT = {
  en: {
    names: ['Dana L.', 'Avi M.', 'Noa S.'],
    title: 'Two hands to carry a sofa upstairs',
    body: 'Second floor, no elevator. The sofa is a two-seater and already wrapped. It should take twenty minutes, and there is cake.',
    otherPosts: [
      { category: 'other', title: 'Water my plants next week' },
      { category: 'advice', title: 'Which daycare do you trust?' },
    ],
    comment: 'On time, careful and cheerful.',
    longestName: 'Alexandra Konstantinovna Ben-Yehuda Levi',
  },
  he: {
    names: ['דנה ל.', 'אבי מ.', 'נועה ש.'],
    title: 'עזרה בהעלאת ספה לקומה שנייה',
    body: 'אין מעלית. זו ספת KLIPPAN של IKEA, כבר עטופה ולא כבדה. עניין של עשרים דקות, ויש עוגה.',
    otherPosts: [
      { category: 'other', title: 'להשקות עציצים בשבוע הבא' },
      { category: 'advice', title: 'על איזה גן אתם ממליצים?' },
    ],
    comment: 'בזמן, בזהירות ועם חיוך.',
    longestName: 'אלכסנדרה קונסטנטינובנה בן־יהודה אברמוביץ',
  },
};

/** Creates a post in `language`, its author and two nearby users. */
export async function createPostScenario(language) {
  const { names, title, body } = POST_CONTENT[language];
  const author = await createUser({ displayName: names[0], homePoint: KFAR_SABA_POINT });
  const helper = await createNearbyUser(author, names[1]);
  const nearbyUser = await createNearbyUser(author, names[2]);
  const neededBy = formatISO(startOfTomorrow(), { representation: 'date' });
  const post = await createPost(author, { title, body, neededBy });
  return { author, helper, nearbyUser, post, postPath: `/posts/${post.id}` };
}

/** Has the scenario's helper offer and be assigned. Returns the conversation. */
export async function assignScenarioHelper({ author, helper, postPath }) {
  const conversation = await callApi(helper, 'POST', `${postPath}/offers`);
  await callApi(author, 'PUT', `${postPath}/helper`, { helperId: helper.id });
  return conversation;
}
