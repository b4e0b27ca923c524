import { afterAll, expect, test } from 'vitest';
import { createWorkerPool, getWorkerPath, WorkerQueueFullError } from './workerPool';

const pool = createWorkerPool<number, number>({
  entry: getWorkerPath(import.meta.url, 'testing/multiply'),
  maxThreadCount: 1,
  maxQueueLength: 2,
  workerData: { factor: 3 },
});
afterAll(() => pool.close());

test('runs a task in a TypeScript worker that receives workerData', async () => {
  expect(await pool.run(7)).toBe(21);
});

test('rejects with the error that the task throws', async () => {
  await expect(pool.run(NaN)).rejects.toThrow('value is NaN');
});

test('rejects only the tasks past maxQueueLength', async () => {
  const results = await Promise.allSettled([1, 2, 3, 4].map((value) => pool.run(value)));
  expect(results.map((result) => result.value ?? result.reason)).toEqual([
    3,
    6,
    9,
    expect.any(WorkerQueueFullError),
  ]);
});

test('resolves a worker to the JavaScript file beside a built caller', () => {
  expect(getWorkerPath('file:///srv/dist/main.js', 'tile')).toBe('/srv/dist/tile.worker.js');
});
