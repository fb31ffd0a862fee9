import fc from 'fast-check';

import { createLogFileName } from './log-file-name';

it.each([
  ['billing-api', 'billing-api-deployment-d1.txt'],
  ['acme/portal:feature/checkout', 'acme-portal-feature-checkout-deployment-d1.txt'],
  ['../../Bücher Shop', 'Bucher-Shop-deployment-d1.txt'],
  ['商店', 'deployment-d1.txt'],
])('names a deployment log of %s', (appName, expectedName) => {
  expect(createLogFileName(appName, 'd1')).toBe(expectedName);
});

it('names a runtime log', () => {
  expect(createLogFileName('api')).toBe('api-runtime.txt');
});

it('gives a short, portable name for any text', () => {
  const text = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  const property = fc.property(text, text, (appName, deploymentUuid) => {
    expect(createLogFileName(appName, deploymentUuid)).toMatch(/^\w[\w-]{0,200}\.txt$/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
