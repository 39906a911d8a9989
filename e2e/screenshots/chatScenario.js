import { callApi, createNearbyUser, createOffer, createPost, createUser } from '../support/api';
import { emitEvents, sendMessages } from '../support/chat';

export const CHAT_CONTENT = {
  en: {
    requesterName: 'Dana L.',
    helperName: 'Avi M.',
    title: 'Two hands to carry a sofa upstairs',
    greeting: 'Hi Dana! I live around the corner and I’m free after five.',
    question: 'That would be wonderful. Is 5:30 OK?',
    answers: ['5:30 works', 'I can bring straps too'],
    thanks: 'Perfect, thank you!',
    unsentText: 'The gate is the green one',
    longName: 'Alexandra Rosenberg-Abutbul Goldschmidt',
    longTitle: 'Looking for two strong neighbors to carry a very heavy sofa up to the 4th floor',
    otherOffers: [
      {
        name: 'Tom R.',
        category: 'other',
        title: 'A ladder for an hour',
        text: 'No problem, good luck!',
      },
      {
        name: 'נועה ש.',
        category: 'shopping',
        title: 'Pharmacy pickup before Shabbat',
        text: 'See you at 5!',
      },
      {
        name: 'Miriam K.',
        category: 'tech',
        title: 'Setting up video calls on my tablet',
        text: 'Thursday at four is perfect',
      },
    ],
  },
  he: {
    requesterName: 'דנה ל.',
    helperName: 'אבי מ.',
    title: 'עזרה בהעלאת ספה לקומה שנייה',
    greeting: 'היי דנה! אני גר מעבר לפינה ופנוי אחרי 17:00.',
    question: 'מעולה! זו ספת KLIPPAN של IKEA, לא כבדה.',
    answers: ['Great, see you at 5:30!', 'אביא גם רצועות'],
    thanks: 'תודה רבה!',
    unsentText: 'זה השער הירוק',
    longName: 'אלכסנדרה רוזנברג־אבוטבול גולדשמידט הלוי',
    longTitle: 'מחפשת שני שכנים חזקים שיעזרו להעלות ספה כבדה מאוד לקומה הרביעית בלי מעלית',
    otherOffers: [
      { name: 'תום ר.', category: 'other', title: 'סולם לשעה', text: 'אין בעיה, בהצלחה!' },
      {
        name: 'Noa S.',
        category: 'shopping',
        title: 'איסוף תרופות לפני שבת',
        text: 'See you at 5!',
      },
      { name: 'מרים כ.', category: 'tech', title: 'שיחות וידאו בטאבלט', text: 'חמישי בארבע מצוין' },
    ],
  },
};

/** Creates a post of `requester` and a new user's offer on it. */
export async function createPostWithOffer(requester, { name, ...postFields }) {
  const helper = await createNearbyUser(requester, name);
  const post = await createPost(requester, postFields);
  const conversation = await createOffer(helper, post);
  return { requester, helper, post, conversation };
}

export async function createFreshOffer(content) {
  const requester = await createUser({ displayName: content.requesterName });
  return createPostWithOffer(requester, { name: content.helperName, title: content.title });
}

export async function createActiveChat(content) {
  const scenario = await createFreshOffer(content);
  const { requester, helper, conversation } = scenario;
  await sendMessages(helper, conversation, [content.greeting]);
  await sendMessages(requester, conversation, [content.question]);
  const { results } = await callApi(helper, 'GET', `/conversations/${conversation.id}/messages`);
  await emitEvents(helper, 'message:read', [
    { conversationId: conversation.id, upToMessageId: results.at(-1).id },
  ]);
  await sendMessages(helper, conversation, content.answers);
  await emitEvents(helper, 'presence:ping', [null]);
  return scenario;
}
