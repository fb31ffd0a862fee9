import { MINUTE_MS } from '@/constants/time';
import { DECOY_SECRETS } from '@/dev/fake-coolify/decoy-secrets';
import { createFakeCoolify, type FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { FAKE_VERSIONS, VERSION_STRINGS } from '@/dev/fake-coolify/versions';
import { type HttpsServer, startHttpsServer } from '@/test/support/https-server';
import { RESOURCE_KINDS } from '@/types/resource';
import type { ResourceIdentity, ServerClient } from '@/types/server-client';

import { testConnection } from './connection-test';
import { createCoolifyClient } from './coolify-client';
import { getServerFeatures } from './coolify-version';

describe.each(FAKE_VERSIONS)('the client over HTTPS with Coolify %s', (version) => {
  const features = getServerFeatures(VERSION_STRINGS[version]);
  let fake: FakeCoolify;
  let server: HttpsServer;
  let client: ServerClient;
  let app: ResourceIdentity;

  function createCredentials(token: string) {
    return { origin: server.origin, token, extraHeaders: [] };
  }

  function getOutcome(action: Promise<unknown>): Promise<string> {
    return action.then(
      () => 'accepted',
      (error) => error.kind,
    );
  }

  beforeEach(async () => {
    fake = createFakeCoolify({ version });
    app = fake.addApp({ name: 'storefront' });
    server = await startHttpsServer(fake);
    client = createCoolifyClient(server.fetch, createCredentials(fake.token));
  });

  afterEach(() => server.close());

  it('passes the connection test without starting a deployment', async () => {
    const report = await testConnection(server.fetch, createCredentials(fake.token));

    expect(report).toEqual({
      version: VERSION_STRINGS[version],
      appCount: 1,
      missingCapabilities: [],
    });
    expect(fake.listDeployments(app)).toEqual([]);
  });

  it('reports what a read-only token cannot do', async () => {
    const token = fake.addToken({ abilities: ['read'] });

    const report = await testConnection(server.fetch, createCredentials(token));

    expect(report.missingCapabilities).toEqual(['readLogs', 'deploy', 'restartAndStop']);
  });

  it('reports a revoked token', async () => {
    fake.revokeToken(fake.token);

    await expect(client.getVersion()).rejects.toMatchObject({ kind: 'tokenRejected' });
  });

  it('reports a disabled API', async () => {
    fake.configure({ isApiEnabled: false });

    await expect(client.getVersion()).rejects.toMatchObject({ kind: 'apiDisabled' });
  });

  it('tells a failing health check from a missing one', async () => {
    fake.addApp({ name: 'api', status: 'running:unhealthy' });
    fake.addApp({ name: 'worker', hasHealthCheck: false });

    const apps = await client.listResources('application');

    expect(Object.fromEntries(apps.map(({ name, health }) => [name, health]))).toEqual({
      storefront: 'healthy',
      api: 'unhealthy',
      worker: 'unknown',
    });
  });

  it('returns none of the secrets in the lists', async () => {
    fake.addService({ name: 'status-page' });
    fake.addDatabase({ name: 'shop-db' });

    const lists = await Promise.all([
      ...RESOURCE_KINDS.map((kind) => client.listResources(kind)),
      client.listHosts(),
    ]);

    expect(lists.map((list) => list.length)).toEqual([1, 1, 1, 1]);
    for (const secret of Object.values(DECOY_SECRETS)) {
      expect(JSON.stringify(lists)).not.toContain(secret);
    }
  });

  it('finds the environment of an app', async () => {
    const [details] = await client.listResources('application');
    const projects = await client.listProjects();

    const environments = await Promise.all(projects.map((row) => client.listEnvironments(row)));

    expect(environments.flat()).toMatchObject([
      { id: details?.environmentId, projectName: 'Shop' },
    ]);
  });

  it('lists a running deployment with its log', async () => {
    const { uuid } = fake.startDeployment(app);

    const [row] = await client.listActiveDeployments();

    expect(row?.deployment).toMatchObject({ uuid, appUuid: app.uuid, status: 'in_progress' });
    expect(row?.log?.parseEntries().length).toBeGreaterThan(0);
  });

  it('pages through the history, newest first', async () => {
    const failure = fake.addEndedDeployment(app, { outcome: 'failed', ageMs: 10 * MINUTE_MS });
    fake.addEndedDeployment(app);

    expect(await client.listDeployments(app.uuid, { skip: 1, take: 1 })).toMatchObject({
      totalCount: 2,
      rows: [{ deployment: { uuid: failure.uuid, status: 'failed' } }],
    });
  });

  it('reads the runtime log', async () => {
    fake.setRuntimeLog(app, 'Lauscht auf Port 3000 ✓');

    expect(await client.getRuntimeLog(app.uuid, 100)).toBe('Lauscht auf Port 3000 ✓');
  });

  it.each([
    ['deploy', () => client.redeploy(app.uuid, { skipBuildCache: true })],
    ['restart', () => client.restart(app)],
  ])('queues a %s that can be followed by its uuid', async (kind, runAction) => {
    const { deploymentUuid } = await runAction();

    const { deployment } = await client.getDeployment(String(deploymentUuid));

    expect(deployment).toMatchObject({ kind, appUuid: app.uuid, trigger: 'api' });
  });

  it('stops an app without Docker cleanup', async () => {
    await client.stop(app);

    expect(fake.requests).toMatchObject([{ status: 200, query: { docker_cleanup: 'false' } }]);
  });

  it('rolls back exactly when canRollBack is set', async () => {
    const { commit } = fake.addEndedDeployment(app);

    const outcome = await getOutcome(client.rollBack(app.uuid, commit));

    expect(outcome).toBe(features.canRollBack ? 'accepted' : 'unsupportedRoute');
  });

  it('cancels exactly when canCancel is set', async () => {
    const { uuid } = fake.startDeployment(app);

    const outcome = await getOutcome(client.cancelDeployment(uuid));

    expect(outcome).toBe(features.canCancel ? 'accepted' : 'unsupportedRoute');
  });
});
