import { createScheduler } from './createScheduler';
import { getRetryDelay } from './retryDelay';

function createTestScheduler() {
  const runTask = jest.fn(async () => {});
  const abortController = new AbortController();
  const requestRun = createScheduler({
    runTask,
    onFailure: jest.fn(),
    signal: abortController.signal,
  });
  return { runTask, requestRun, abortController };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('requests made during a run cause one further run', async () => {
  const { runTask, requestRun } = createTestScheduler();

  for (let count = 0; count < 4; count++) requestRun();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a failed run is repeated until it succeeds', async () => {
  const { runTask, requestRun } = createTestScheduler();
  runTask.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());

  requestRun();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(3);
});

test('aborting cancels the retry', async () => {
  const { runTask, requestRun, abortController } = createTestScheduler();
  runTask.mockRejectedValueOnce(new Error());
  requestRun();
  await jest.advanceTimersByTimeAsync(0);

  abortController.abort();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(1);
});

test.each([
  { fraction: 0, expected: [1_000, 2_000, 4_000, 150_000] },
  { fraction: 1, expected: [2_000, 4_000, 8_000, 300_000] },
])('the retry delay doubles up to a limit, with jitter $fraction', ({ fraction, expected }) => {
  jest.spyOn(Math, 'random').mockReturnValue(fraction);

  expect([1, 2, 3, 50].map(getRetryDelay)).toEqual(expected);
});
