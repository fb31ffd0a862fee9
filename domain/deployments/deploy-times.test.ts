import { createTestDeployment as createRow } from '@/test/support/test-deployment';

import { summarizeDeployTimes } from './deploy-times';

function getHeights(...durationsSeconds: number[]) {
  const ended = durationsSeconds.map((durationSeconds, id) => createRow(id, { durationSeconds }));
  return summarizeDeployTimes(ended)?.bars.map(({ relativeHeight }) => relativeHeight);
}

it('scales the bars to the longest deployment, oldest first', () => {
  expect(getHeights(100, 75, 50)).toEqual([0.5, 0.75, 1]);
});

it('clips a deployment that took over three times the usual duration', () => {
  expect(getHeights(7200, 60, 60)).toEqual([1 / 3, 1 / 3, 1]);
});

it('gives deployments of zero seconds a height of 0', () => {
  expect(getHeights(0, 0)).toEqual([0, 0]);
});

it('takes the usual duration from successful builds only', () => {
  const ended = [
    createRow(3, { kind: 'restart', durationSeconds: 5 }),
    createRow(2, { status: 'failed', durationSeconds: 10 }),
    createRow(1, { durationSeconds: 90 }),
  ];

  expect(summarizeDeployTimes(ended)).toMatchObject({ usualSeconds: 90, failedCount: 1 });
});
