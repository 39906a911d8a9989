import { TEL_AVIV_POINT } from '../../dev/fakes/locationService';
import { rateHelper } from './account';
import { createUser } from './api';

export const PROFILE_CONTENT = {
  en: {
    displayName: 'Dana L.',
    longestName: 'Alexandra Margarita Rosenblum-Abramovich',
    ratings: [
      {
        raterName: 'Miriam K.',
        stars: 5,
        comment: 'On time, careful and cheerful. The sofa survived, and so did the stairs.',
      },
      { raterName: 'יוסי ב.', stars: 4, comment: 'ה־WiFi עובד סוף סוף. תודה!' },
      { raterName: 'Tom R.', stars: 5 },
    ],
  },
  he: {
    displayName: 'דנה ל.',
    longestName: 'אלכסנדרה מרגריטה רוזנבלום־אברמוביץ׳ הכהן',
    ratings: [
      {
        raterName: 'מרים כ.',
        stars: 5,
        comment: 'בזמן, בזהירות ועם חיוך. הספה שרדה, וגם חדר המדרגות.',
      },
      { raterName: 'Tom R.', stars: 4, comment: 'The WiFi finally works. Thanks!' },
      { raterName: 'יוסי ב.', stars: 5 },
    ],
  },
};

export function createTelAvivUser(displayName) {
  return createUser({ displayName, homePoint: TEL_AVIV_POINT });
}

export async function createRatedUser(language) {
  const helper = await createTelAvivUser(PROFILE_CONTENT[language].displayName);
  for (const { raterName, ...rating } of PROFILE_CONTENT[language].ratings.toReversed()) {
    await rateHelper({ requester: await createUser({ displayName: raterName }), helper, rating });
  }
  return helper;
}
