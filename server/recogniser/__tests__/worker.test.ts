import {Worker} from '../Worker';

test('closing a worker twice at once settles both calls', async () => {
  const worker = new Worker();
  // Any task starts the process, also one that fails.
  await expect(
    worker.run('unknown' as never, ...([] as never)),
  ).rejects.toThrow();
  const closed = await Promise.all([worker.close(), worker.close()]);
  expect(closed).toHaveLength(2);
});
