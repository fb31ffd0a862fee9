import { createTestLocale } from '@/test/support/test-locale';
import { createTestResource } from '@/test/support/test-resource';

import { describeCounts, getHeadline } from './server-summary';

const { t } = createTestLocale();
const running = createTestResource();
const stopped = createTestResource({ status: 'stopped' });
const deploying = createTestResource({ name: 'docs', status: 'deploying' });
const failed = createTestResource({ status: 'failed' });

it.each([
  ['All quiet', { resources: [running, stopped] }],
  ['Deploying docs', { resources: [running, deploying] }],
  ['2 deploys running', { resources: [deploying, deploying] }],
  ['1 needs attention', { resources: [deploying, failed] }],
  ['A preview failed', { resources: [running], failedPreviewCount: 1 }],
  ['Not up to date', { resources: [running], isCurrent: false }],
])('gives the headline "%s"', (expectedHeadline, input) => {
  expect(getHeadline({ failedPreviewCount: 0, isCurrent: true, ...input }, t)).toBe(
    expectedHeadline,
  );
});

it('counts running and stopped resources when all is quiet', () => {
  expect(describeCounts([running, running, stopped], t)).toBe('2 running · 1 stopped');
});

it('counts by urgency when something is happening', () => {
  expect(describeCounts([deploying, failed, stopped], t)).toBe('1 deploying · 1 failing · 1 quiet');
});
