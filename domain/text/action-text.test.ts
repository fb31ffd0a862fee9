import { createTestLocale } from '@/test/support/test-locale';

import { describeConfirmation, describeOutcome, describeResult } from './action-text';

const { t } = createTestLocale();
const CONTEXT = { name: 'api', isDemo: false, t };

describe.each(['en', 'de'] as const)('a confirmation in %s', (language) => {
  it.each([
    [{ type: 'redeploy', skipBuildCache: false }, 'application'],
    [{ type: 'rollBack', commit: 'a1b2c3d' }, 'application'],
    [{ type: 'cancel', deploymentUuid: 'run-1' }, 'application'],
    [{ type: 'start' }, 'application'],
    [{ type: 'start' }, 'service'],
    [{ type: 'restart' }, 'database'],
    [{ type: 'stop' }, 'application'],
    [{ type: 'stop' }, 'database'],
  ] as const)('of %j for a %s names the resource and the server', (action, kind) => {
    const text = describeConfirmation(action, { name: 'api', kind }, createTestLocale(language).t);

    expect(text.title).toContain('api');
    expect([text.beforeServer, text.afterServer]).not.toContain('');
  });
});

it('keeps a name that looks like a template as text', () => {
  const resource = { name: '{{commit}} $t(common.back)', kind: 'service' } as const;

  expect(describeConfirmation({ type: 'stop' }, resource, t).title).toBe(
    'Stop {{commit}} $t(common.back)?',
  );
});

it('names the missing permission in a refusal', () => {
  const problem = { kind: 'missingAbility', ability: 'write' } as const;

  expect(describeResult('stop', { type: 'refused', problem }, CONTEXT)).toEqual({
    kind: 'error',
    title: "Couldn't stop api",
    message: 'The token lacks a permission. Create a token in Coolify that also has write.',
  });
});

it('claims neither success nor failure for an unknown result', () => {
  expect(describeResult('redeploy', { type: 'unknown' }, CONTEXT).title).toBe(
    'Outcome unknown for api',
  );
});

it('reports a uuid that does not exist as a failure', () => {
  expect(describeResult('restart', { type: 'notQueued' }, CONTEXT)).toMatchObject({
    kind: 'error',
    title: "Couldn't restart api",
  });
});

it.each([
  [{ type: 'deploymentEnded', kind: 'rollback', status: 'failed' }, 'api failed to roll back'],
  [{ type: 'statusTimedOut', actionType: 'stop' }, 'Stop of api not confirmed'],
] as const)('reports the outcome %j as an error', (outcome, title) => {
  expect(describeOutcome(outcome, CONTEXT)).toMatchObject({ kind: 'error', title });
});
