import {
  hasSequenceGap,
  MAX_SYNC_PAGE_COUNT,
  mergeMessages,
  syncMessages,
} from '../../src/realtime/messageHistory';
import { getMessagePage } from '../support/realtime';

function buildRange(firstNumber, lastNumber) {
  const length = lastNumber - firstNumber + 1;
  return Array.from({ length }, (_, index) => ({ sequenceNumber: firstNumber + index }));
}

function createPageFetcher(messageCount) {
  return jest.fn(async (params) => getMessagePage(buildRange(1, messageCount), params));
}

describe('mergeMessages', () => {
  test('sorts by sequenceNumber and drops duplicates', () => {
    expect(mergeMessages(buildRange(9, 12), buildRange(1, 10))).toEqual(buildRange(1, 12));
  });

  test('keeps the identity of a cached message', () => {
    const history = buildRange(1, 1);

    expect(mergeMessages(history, buildRange(1, 2))[0]).toBe(history[0]);
  });
});

test.each([
  { sequenceNumbers: [], expected: false },
  { sequenceNumbers: [4, 5, 6], expected: false },
  { sequenceNumbers: [4, 6, 7], expected: true },
])('hasSequenceGap is $expected for $sequenceNumbers', ({ sequenceNumbers, expected }) => {
  const history = sequenceNumbers.map((sequenceNumber) => ({ sequenceNumber }));

  expect(hasSequenceGap(history)).toBe(expected);
});

describe('syncMessages', () => {
  test('fetches only the newest page without a cache', async () => {
    const history = await syncMessages({
      getCachedHistory: () => [],
      fetchPage: createPageFetcher(100),
    });

    expect(history).toEqual(buildRange(81, 100));
  });

  test('fills a gap of several pages', async () => {
    const history = await syncMessages({
      getCachedHistory: () => buildRange(1, 5),
      fetchPage: createPageFetcher(70),
    });

    expect(history).toEqual(buildRange(1, 70));
  });

  test('bounds its requests for a gap of any size', async () => {
    const fetchPage = createPageFetcher(10_000);

    const history = await syncMessages({ getCachedHistory: () => buildRange(1, 5), fetchPage });

    expect(history).toEqual(buildRange(9801, 10_000));
    expect(fetchPage).toHaveBeenCalledTimes(MAX_SYNC_PAGE_COUNT);
  });

  test('keeps a message that arrives during the request', async () => {
    let cachedHistory = buildRange(1, 5);
    const result = syncMessages({
      getCachedHistory: () => cachedHistory,
      fetchPage: createPageFetcher(5),
    });

    cachedHistory = buildRange(1, 6);

    expect(await result).toEqual(buildRange(1, 6));
  });
});
