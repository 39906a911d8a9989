import { addDays, format, subMinutes } from 'date-fns';

import { offsetPoint } from '../../src/utils/geo';
import { buildPage, buildPost, buildUser } from '../../test/support/factories';
import { API_URL } from './addresses';
import { createUser } from './api';

const VIEWER_POINT = { lat: 32.072, lng: 34.78 };

const POSTS = [
  {
    post: { category: 'moving', neededBy: format(addDays(new Date(), 1), 'yyyy-MM-dd') },
    ageMinutes: 12,
    ratingAverage: 4.9,
    offset: { northKm: 0.6, eastKm: 0.6 },
    en: [
      'Noa B.',
      'Two hands to carry a sofa upstairs',
      'Second floor, no elevator. It should take twenty minutes, and there is cake.',
    ],
    he: ['נועה ב.', 'עזרה בהעלאת ספה לקומה שנייה', 'אין מעלית. עניין של עשרים דקות, ויש עוגה.'],
  },
  {
    post: { category: 'tech' },
    ageMinutes: 70,
    ratingAverage: null,
    offset: { northKm: 1.4, eastKm: -0.7 },
    en: [
      'Miriam K.',
      'Setting up video calls on my tablet',
      'I would like to see my grandchildren on Friday.',
    ],
    he: ['מרים כ.', 'ה־WiFi בסלון מתנתק כל ערב', 'הנתב הוא TP-Link Archer C6 (בן שנתיים).'],
  },
  {
    post: { category: 'handyman' },
    ageMinutes: 130,
    ratingAverage: 4.7,
    offset: { northKm: -1.7, eastKm: 1.2 },
    en: ['Yossi B.', 'Dripping kitchen tap', 'I have the new washer, but not the wrench.'],
    he: ['Yossi B.', 'Dripping kitchen tap', 'I have the new washer, but not the wrench.'],
  },
  {
    post: { category: 'shopping' },
    ageMinutes: 400,
    ratingAverage: 5,
    offset: { northKm: -1.4, eastKm: -1.1 },
    en: [
      'Ruth A.',
      'Milk and bread from the corner shop',
      'I sprained my ankle and cannot manage the stairs.',
    ],
    he: ['רות א.', 'חלב ולחם מהמכולת', 'נקעתי את הקרסול וקשה לי לרדת במדרגות.'],
  },
  {
    post: { category: 'advice' },
    ageMinutes: 1500,
    ratingAverage: 4.5,
    offset: { northKm: 0.1, eastKm: 2.2 },
    en: ['Omer S.', 'Which kindergarten would you pick?', 'We moved here last month.'],
    he: ['עומר ש.', 'על איזה גן ילדים אתם ממליצים?', 'עברנו לשכונה לפני חודש.'],
  },
  {
    post: { category: 'other' },
    ageMinutes: 2900,
    ratingAverage: 4.8,
    offset: { northKm: 2.3, eastKm: 0.7 },
    en: ['Tamar G.', 'Water my plants for a week', ''],
    he: ['תמר ג.', 'השקיית עציצים למשך שבוע', ''],
  },
  {
    post: { category: 'handyman' },
    ageMinutes: 3000,
    ratingAverage: 4.8,
    offset: { northKm: 2.3, eastKm: 0.7 },
    en: ['Tamar G.', 'Hanging two shelves', 'The wall is concrete.'],
    he: ['תמר ג.', 'תליית שני מדפים', 'הקיר מבטון.'],
  },
];

/** Builds posts around VIEWER_POINT whose text is in `language`. */
export function buildNearbyPosts(language) {
  return POSTS.map(({ post, ageMinutes, ratingAverage, offset, ...textByLanguage }) => {
    const [displayName, title, body] = textByLanguage[language];
    return buildPost({
      ...post,
      title,
      body,
      author: buildUser({ displayName, ratingAverage, ratingCount: ratingAverage ? 8 : 0 }),
      point: offsetPoint(VIEWER_POINT, offset),
      distanceKm: Math.hypot(offset.northKm, offset.eastKm),
      createdAt: subMinutes(new Date(), ageMinutes).toISOString(),
    });
  });
}

/** Serves `posts` as the Feed and the pins, because other scenarios also publish in Tel Aviv. */
export async function servePosts(page, posts, { isTruncated = false } = {}) {
  await page.route(`${API_URL}/posts?*`, (route) => route.fulfill({ json: buildPage(posts) }));
  await page.route(`${API_URL}/posts/pins?*`, (route) =>
    route.fulfill({ json: { results: posts, isTruncated } }),
  );
}

/** Opens `path` at VIEWER_POINT, after `routeRequests(page)` has installed its routes. */
export async function openNearby(openApp, path, routeRequests, location) {
  const page = await openApp({
    user: await createUser({ homePoint: VIEWER_POINT }),
    path: 'about:blank',
    device: { location: { initialStatus: 'granted', point: VIEWER_POINT, ...location } },
  });
  await routeRequests(page);
  await page.goto(path);
  return page;
}
