import { createNearbyUser, createPost, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';

/** Returns the `words` of the element's text in the order that they are drawn, left to right. */
function sortWordsByPosition(locator, words) {
  return locator.evaluate((element, unsortedWords) => {
    function getLeftEdge(word) {
      const range = document.createRange();
      const startIndex = element.textContent.indexOf(word);
      range.setStart(element.firstChild, startIndex);
      range.setEnd(element.firstChild, startIndex + word.length);
      return range.getBoundingClientRect().left;
    }
    return unsortedWords.toSorted((first, second) => getLeftEdge(first) - getLeftEdge(second));
  }, words);
}

test('choosing Hebrew mirrors the layout', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/profile' });

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'עברית' }).click();

  const firstTabBox = await page.getByRole('tab', { name: 'בקשות' }).boundingBox();
  const lastTabBox = await page.getByRole('tab', { name: 'פרופיל' }).boundingBox();
  expect(firstTabBox.x).toBeGreaterThan(lastTabBox.x);
});

for (const locale of ['he-IL', 'en-IL']) {
  test(`mixed text runs in its own direction in the ${locale} layout`, async ({ openApp }) => {
    const author = await createUser();
    await createPost(author, { title: 'צריך מברג Phillips קטן' });
    await createPost(author, { title: 'Ride to יפו today!' });

    const page = await openApp({ user: await createNearbyUser(author), locale });

    const hebrewWords = await sortWordsByPosition(page.getByText('Phillips'), [
      'צריך',
      'Phillips',
      'קטן',
    ]);
    const englishWords = await sortWordsByPosition(page.getByText('Ride to'), ['!', 'יפו', 'Ride']);
    expect(hebrewWords).toEqual(['קטן', 'Phillips', 'צריך']);
    expect(englishWords).toEqual(['Ride', 'יפו', '!']);
  });
}

test.describe('the code screen in Hebrew', () => {
  const options = { locale: 'he-IL', path: '/verify-code?phoneE164=%2B972502345678' };

  test('draws the phone number left to right', async ({ openApp }) => {
    const page = await openApp(options);

    const groups = await sortWordsByPosition(page.getByText('5678'), ['5678', '234', '972', '+']);

    expect(groups).toEqual(['+', '972', '234', '5678']);
  });

  test('draws the code left to right', async ({ openApp }) => {
    const page = await openApp(options);

    await page.getByLabel('קוד בן 6 ספרות').fill('48');

    const firstDigitBox = await page.getByText('4', { exact: true }).boundingBox();
    const secondDigitBox = await page.getByText('8', { exact: true }).boundingBox();
    expect(firstDigitBox.x).toBeLessThan(secondDigitBox.x);
  });
});
