import {
  createCaseResponse,
  createRecordingFetch,
  readSample,
  SAMPLE_CREDENTIALS,
} from '@/test/support/coolify-responses';

import { testConnection } from './connection-test';

const RESTART_ROUTE = '/applications/ability-check/restart';

type Routes = Record<string, () => Response>;

const FULL_ACCESS_ROUTES: Routes = {
  '/version': () => new Response('4.7.13'),
  '/applications': () => Response.json(readSample('applications.json')),
  '/deploy': () => createCaseResponse('actions.json', 'deploy_missing_parameters'),
  [RESTART_ROUTE]: () => createCaseResponse('actions.json', 'restart_unknown_uuid'),
};

function refuseWith(caseName: string) {
  return () => createCaseResponse('errors.json', caseName);
}

function runConnectionTest(changedRoutes: Routes = {}) {
  const routes = { ...FULL_ACCESS_ROUTES, ...changedRoutes };
  const { fetch, requests } = createRecordingFetch(
    (route) => routes[route]?.() ?? createCaseResponse('errors.json', 'route_not_found'),
  );
  return { report: testConnection(fetch, SAMPLE_CREDENTIALS), requests };
}

describe('testConnection', () => {
  it('reports the version and the number of apps', async () => {
    expect(await runConnectionTest().report).toEqual({
      version: '4.7.13',
      appCount: 1,
      missingCapabilities: [],
    });
  });

  it('names no real resource in its action requests', async () => {
    const { report, requests } = runConnectionTest();
    await report;

    expect(requests.filter(({ method }) => method === 'POST')).toMatchObject([
      { url: expect.stringMatching(/\/deploy$/), body: undefined },
      { url: expect.stringContaining(RESTART_ROUTE), body: undefined },
    ]);
  });

  it.each<[string, Routes]>([
    [
      'readLogs',
      { '/applications': () => Response.json(readSample('applications-read-only.json')) },
    ],
    ['deploy', { '/deploy': refuseWith('missing_ability') }],
    ['restartAndStop', { [RESTART_ROUTE]: refuseWith('policy_denied') }],
  ])('finds that the token lacks %s', async (capability, routes) => {
    expect((await runConnectionTest(routes).report).missingCapabilities).toEqual([capability]);
  });

  it.each([
    ['a sensitive field is null', [{ uuid: 'a1', custom_labels: null }]],
    ['there is no app', []],
  ])('claims no missing log access when %s', async (_description, apps) => {
    const { report } = runConnectionTest({ '/applications': () => Response.json(apps) });

    expect((await report).missingCapabilities).toEqual([]);
  });

  it('stops after one request when the token is rejected', async () => {
    const { report, requests } = runConnectionTest({ '/version': refuseWith('unauthenticated') });

    await expect(report).rejects.toMatchObject({ kind: 'tokenRejected' });
    expect(requests).toHaveLength(1);
  });

  it('does not take a rate limit for a missing ability', async () => {
    const { report } = runConnectionTest({ '/deploy': refuseWith('rate_limited') });

    await expect(report).rejects.toMatchObject({ kind: 'rateLimited' });
  });

  it('recognises a server that answers every route with plain text', async () => {
    const respond = () => new Response('OK');
    const { report } = runConnectionTest({ '/version': respond, '/applications': respond });

    await expect(report).rejects.toMatchObject({ kind: 'notCoolify' });
  });
});
