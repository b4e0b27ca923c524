import { runTask, runTaskSync, scaleProgress } from './incrementalTask';

function* createTask() {
  yield 0.25;
  yield 0.5;
  return 'result';
}

/** Makes every step of a task appear to take a second. */
function slowDownSteps() {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 1_000));
}

afterEach(() => jest.restoreAllMocks());

test('runTaskSync returns the result', () => {
  expect(runTaskSync(createTask())).toBe('result');
});

test('scaleProgress maps the progress onto its range', () => {
  expect([...scaleProgress(createTask(), 0.5, 1)]).toEqual([0.625, 0.75]);
});

test('runTask lets a timer run between two time slices', async () => {
  slowDownSteps();
  const events = [];
  setTimeout(() => events.push('timer'));
  await runTask(createTask(), { onProgress: (fraction) => events.push(fraction) });
  expect(events).toEqual([0.25, 'timer', 0.5]);
});

test('runTask stops once its signal is aborted', async () => {
  slowDownSteps();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const result = runTask(createTask(), { onProgress, signal: controller.signal });
  await expect(result).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
