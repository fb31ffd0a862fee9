import { coalesceCalls } from './coalesce-calls';

it('runs once for a burst of calls', async () => {
  const task = jest.fn(async () => undefined);
  const requestRun = coalesceCalls(task);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs again for a call made during a run', async () => {
  let secondRun;
  const task = jest.fn(async () => {
    secondRun ??= requestRun();
  });
  const requestRun = coalesceCalls(task);

  await requestRun();
  await secondRun;

  expect(task).toHaveBeenCalledTimes(2);
});
