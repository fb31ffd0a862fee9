import {
  createCaseResponse,
  createClientWithBody,
  createRecordingClient,
  readSample,
  readSampleText,
  SAMPLE_APP_UUID,
} from '@/test/support/coolify-responses';
import { RESOURCE_KINDS } from '@/types/resource';

const sampleProject = { uuid: 'p2n6r0v4z8c3g7k1o5s9w4ae', name: 'Shop' };

describe('the version', () => {
  function createClient(versions: string[]) {
    return createRecordingClient((route) =>
      route === '/version'
        ? new Response(versions.shift())
        : Response.json(readSample('applications-beta420.json')),
    );
  }

  it.each([
    [readSampleText('version.txt'), '4.7.13'],
    [readSampleText('version-beta.txt'), '4.0.0-beta.420.6'],
    ['nightly build\n', 'nightly build'],
  ])('is read from the plain text %p', async (text, version) => {
    expect(await createClient([text]).client.getVersion()).toBe(version);
  });

  it('is requested once for several lists', async () => {
    const { client, requests } = createClient(['4.7.13']);

    await Promise.all(RESOURCE_KINDS.map((kind) => client.listResources(kind)));
    await client.listResources('application');

    expect(requests.filter(({ url }) => url.endsWith('/version'))).toHaveLength(1);
  });

  it('changes how health is read after getVersion sees an upgrade', async () => {
    const { client } = createClient(['4.0.0-beta.420.6', '4.7.13']);

    const [appBefore] = await client.listResources('application');
    await client.getVersion();
    const [appAfter] = await client.listResources('application');

    expect([appBefore?.health, appAfter?.health]).toEqual(['unknown', 'unhealthy']);
  });

  it('is requested again after a failure', async () => {
    const { client } = createClient(['', '4.7.13']);

    await expect(client.getVersion()).rejects.toMatchObject({ kind: 'malformedResponse' });
    expect(await client.getVersion()).toBe('4.7.13');
  });
});

describe('hosts and projects', () => {
  it('lists hosts without their settings', async () => {
    expect(await createClientWithBody(readSample('servers.json')).listHosts()).toEqual([
      { uuid: 's3u7y1c5g9k4o8s2w6a0e5im', name: 'primary', isReachable: true },
    ]);
  });

  it('lists the status of each resource on a host', async () => {
    const client = createClientWithBody(readSample('server-resources.json'));

    const statuses = await client.listHostStatuses('s1');

    expect(statuses).toHaveLength(4);
    expect(statuses[0]).toEqual({ uuid: SAMPLE_APP_UUID, rawStatus: 'running:healthy' });
  });

  it('lists projects', async () => {
    const client = createClientWithBody(readSample('projects.json'));

    expect(await client.listProjects()).toEqual([sampleProject]);
  });

  it('lists the environments of a project', async () => {
    const client = createClientWithBody(readSample('project.json'));

    expect(await client.listEnvironments(sampleProject)).toEqual([
      {
        id: 3,
        uuid: 'e7i1m5q9u3y8c2g6k0o4s9wb',
        name: 'production',
        projectUuid: sampleProject.uuid,
        projectName: 'Shop',
      },
    ]);
  });
});

it('counts deployments with a page that has no rows', async () => {
  const body = readSample('deployment-history-count-only.json');
  const { client, requests } = createRecordingClient(() => Response.json(body));

  expect(await client.countDeployments('a1')).toBe(37);
  expect(requests[0]?.url).toContain('/deployments/applications/a1?skip=1000000&take=1');
});

describe('the runtime log', () => {
  it('has the requested number of lines', async () => {
    const body = readSample('runtime-logs.json');
    const { client, requests } = createRecordingClient(() => Response.json(body));

    expect(await client.getRuntimeLog('a1', 3)).toBe(body.logs);
    expect(requests[0]?.url).toContain('/applications/a1/logs?lines=3');
  });

  it('is null when the container is not running', async () => {
    const { client } = createRecordingClient(() =>
      createCaseResponse('errors.json', 'application_not_running'),
    );

    expect(await client.getRuntimeLog('a1', 100)).toBeNull();
  });

  it('rethrows another refusal', async () => {
    const { client } = createRecordingClient(() =>
      createCaseResponse('errors.json', 'token_without_team'),
    );

    await expect(client.getRuntimeLog('a1', 100)).rejects.toMatchObject({ kind: 'tokenRejected' });
  });
});
