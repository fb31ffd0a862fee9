import { MAX_SUMMARY_LENGTH } from '@/constants/limits';
import {
  createClientWithBody,
  readSample,
  SAMPLE_APP_UUID,
  SAMPLE_CREDENTIALS,
} from '@/test/support/coolify-responses';
import { deploymentSchema } from '@/types/deployment';

const sampleRow = readSample('deployment-finished.json');

function getDeployment(body: unknown) {
  return createClientWithBody(body).getDeployment('d1');
}

async function mapRow(fields: object) {
  return (await getDeployment({ ...sampleRow, ...fields })).deployment;
}

function listHistory(body: unknown) {
  return createClientWithBody(body).listDeployments(SAMPLE_APP_UUID, { skip: 0, take: 10 });
}

describe('a single deployment', () => {
  it.each(['deployment-finished.json', 'deployment-nested-application.json'])(
    'has only the listed fields of %s',
    async (fileName) => {
      const { deployment } = await getDeployment(readSample(fileName));

      expect(deployment).toEqual({
        uuid: 'd1ab6469a58afe240bb9af11',
        id: 482,
        appUuid: SAMPLE_APP_UUID,
        status: 'finished',
        commit: '39288c9737682235f90072e5f6c884cfe0f04625',
        message: 'Add discount to LineItem',
        kind: 'deploy',
        trigger: 'push',
        pullRequestId: 0,
        hostId: 0,
        startedAt: '2027-01-10T09:15:02.000Z',
        finishedAt: '2027-01-10T09:16:06.000Z',
      });
    },
  );

  it.each(['deployment-failed-build.json', 'deployment-failed-healthcheck.json'])(
    'has the failure and the log of %s',
    async (fileName) => {
      const { deployment, log } = await getDeployment(readSample(fileName));

      expect(deployment.status).toBe('failed');
      expect(log?.parseEntries().getEntry(1).output).toMatch(/^Starting deployment of/);
    },
  );

  it('has no log when the key is absent', async () => {
    expect((await getDeployment({ ...sampleRow, logs: undefined })).log).toBeNull();
  });

  it('has an empty log before the first output', async () => {
    expect((await getDeployment({ ...sampleRow, logs: null })).log?.parseEntries()).toHaveLength(0);
  });

  it('maps skipped to cancelled', async () => {
    expect((await mapRow({ status: 'skipped' })).status).toBe('cancelled');
  });

  it('ends at updated_at when a terminal row has no finished_at', async () => {
    const deployment = await mapRow({ finished_at: null, updated_at: '2027-01-10T09:20:00.5Z' });

    expect(deployment.finishedAt).toBe('2027-01-10T09:20:00.500Z');
  });

  it('never ends before it started', async () => {
    const deployment = await mapRow({ finished_at: '2027-01-10 08:00:00' });

    expect(deployment.finishedAt).toBe(deployment.startedAt);
  });

  it('has no end while it runs', async () => {
    expect((await mapRow({ status: 'in_progress' })).finishedAt).toBeNull();
  });

  it('has no token in its commit message', async () => {
    const deployment = await mapRow({ commit_message: `Use ${SAMPLE_CREDENTIALS.token}` });

    expect(deployment.message).toBe('Use <REDACTED>');
  });

  it('has a shortened commit message', async () => {
    const deployment = await mapRow({ commit_message: 'x'.repeat(10_000) });

    expect(deployment.message).toHaveLength(MAX_SUMMARY_LENGTH);
  });

  it.each([{ status: 'paused' }, { created_at: '2027-02-31 00:00:00' }, { deployment_url: null }])(
    'is malformed with %p',
    async (fields) => {
      await expect(mapRow(fields)).rejects.toMatchObject({ kind: 'malformedResponse' });
    },
  );
});

describe('the active list', () => {
  it.each(['deployments-active.json', 'deployments-active-object.json'])(
    'reads %s in ascending id',
    async (fileName) => {
      const rows = await createClientWithBody(readSample(fileName)).listActiveDeployments();

      expect(rows.map(({ deployment }) => deployment)).toMatchObject([
        { id: 482, status: 'in_progress', appUuid: SAMPLE_APP_UUID },
        { id: 483, status: 'queued', appUuid: 'r5t1v9x3z7b2d6f0h4j8l3np', commit: null },
      ]);
    },
  );

  it('keeps the other rows when one is malformed', async () => {
    const client = createClientWithBody([{ id: 'x' }, sampleRow]);

    expect(await client.listActiveDeployments()).toHaveLength(1);
  });

  it('never reads another object as an empty list', async () => {
    const client = createClientWithBody({ message: 'OK' });

    await expect(client.listActiveDeployments()).rejects.toMatchObject({
      kind: 'malformedResponse',
    });
  });
});

describe('the history', () => {
  it('tells previews, cancellations, restarts and rollbacks apart', async () => {
    const { rows } = await listHistory(readSample('deployment-history.json'));

    expect(rows.map(({ deployment }) => deploymentSchema.parse(deployment))).toMatchObject([
      { id: 482, status: 'finished', trigger: 'push' },
      { id: 481, status: 'failed' },
      { id: 478, pullRequestId: 57 },
      { id: 475, status: 'cancelled', trigger: 'manual', commit: null, message: null },
      { id: 473, kind: 'restart', trigger: 'api' },
      { id: 471, kind: 'rollback' },
      { id: 470, status: 'failed' },
      { id: 466, status: 'finished' },
    ]);
  });

  it('reads the zoneless end time of beta.420 as UTC', async () => {
    const { rows } = await listHistory(readSample('deployment-history-beta420.json'));

    expect(rows[0]?.deployment.finishedAt).toBe('2027-01-10T09:13:15.000Z');
  });

  it('counts a malformed row that it leaves out', async () => {
    const page = await listHistory({ count: 2, deployments: [null, sampleRow] });

    expect(page).toMatchObject({ totalCount: 2, rows: [{ deployment: { id: 482 } }] });
  });

  it('orders rows of the same second by id', async () => {
    const { rows } = await listHistory({
      count: 2,
      deployments: [sampleRow, { ...sampleRow, id: 483 }],
    });

    expect(rows.map(({ deployment }) => deployment.id)).toEqual([483, 482]);
  });
});
