import { createBackoffTimer } from '../../src/realtime/backoff';

jest.useFakeTimers();

afterEach(() => Math.random.mockRestore());

function measureNextDelayMs(timer) {
  const startMs = Date.now();
  timer.schedule();
  jest.runOnlyPendingTimers();
  return Date.now() - startMs;
}

test('doubles the delay up to its maximum', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const timer = createBackoffTimer(() => {});

  const delaysMs = Array.from({ length: 6 }, () => measureNextDelayMs(timer));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('shortens the delay by up to half as jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(measureNextDelayMs(createBackoffTimer(() => {}))).toBe(500);
});

test('returns to the initial delay after a reset', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const timer = createBackoffTimer(() => {});
  measureNextDelayMs(timer);

  timer.reset();

  expect(measureNextDelayMs(timer)).toBe(1000);
});
