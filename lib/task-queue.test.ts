import { setImmediate } from 'node:timers/promises';

import { createTaskQueue } from './task-queue';

it('starts a task after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const finishedNames: string[] = [];
  void enqueueTask(async () => finishedNames.push(await setImmediate('first')));

  await enqueueTask(async () => finishedNames.push('second'));

  expect(finishedNames).toEqual(['first', 'second']);
});

it('rejects only the task that failed', async () => {
  const enqueueTask = createTaskQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Disk full'))),
    enqueueTask(async () => undefined),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
