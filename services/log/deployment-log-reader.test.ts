import { FAKE_VERSIONS } from '@/dev/fake-coolify/versions';
import { selectIncidents } from '@/store/selectors';
import { installFakeClock } from '@/test/support/fake-clock';
import { createLogFake, openLogSession } from '@/test/support/log-session';

installFakeClock();

const CAUSE = "error TS2339: Property 'vatId' does not exist on type 'Customer'.";
const OLD_FAILURE = { outcome: 'failed', ageMs: 60_000 } as const;

it('reads the log of an old deployment once', async () => {
  const fake = createLogFake();
  const { getReadTimes } = await openLogSession(fake, fake.addEndedDeployment('api', OLD_FAILURE));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getReadTimes()).toEqual([0]);
});

it('reads again 3 s and 10 s after an outcome', async () => {
  const fake = createLogFake();
  const { getReadTimes } = await openLogSession(fake, fake.addEndedDeployment('api'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getReadTimes()).toEqual([0, 3, 10]);
});

it('shows the lines that follow a failure', async () => {
  const fake = createLogFake();
  const deployment = fake.startDeployment('api');
  const { getTexts } = await openLogSession(fake, deployment);
  await jest.advanceTimersByTimeAsync(1900);
  fake.endDeployment(deployment, 'failed');
  await jest.advanceTimersByTimeAsync(3100);
  expect(getTexts()).toContainEqual(expect.stringMatching(/^Deployment failed: /));
});

it('polls the app when it sees the deployment end', async () => {
  const fake = createLogFake();
  const deployment = fake.startDeployment('api');
  const { services } = await openLogSession(fake, deployment);
  fake.endDeployment(deployment, 'failed');
  await jest.advanceTimersByTimeAsync(2000);
  expect(selectIncidents(services.store.getState())).toMatchObject([{ id: deployment.uuid }]);
});

it('keeps the phase while new entries name none', async () => {
  const fake = createLogFake();
  const deployment = fake.startDeployment('api', {
    logEntries: ['Building docker image started.'],
  });
  const { session } = await openLogSession(fake, deployment);
  fake.appendLog(deployment, [{ output: '#1 DONE', command: 'build' }]);
  await jest.advanceTimersByTimeAsync(2000);
  expect(session.getState().phase).toBe('building');
});

it.each(FAKE_VERSIONS)('finds the row of the likely cause on %s', async (version) => {
  const fake = createLogFake({ version });
  const deployment = fake.addEndedDeployment('api', { ...OLD_FAILURE, cause: CAUSE });
  const { session, getTexts } = await openLogSession(fake, deployment);
  const { cause } = session.getState();
  expect([cause.text, getTexts()[cause.index]]).toEqual([CAUSE, expect.stringContaining(CAUSE)]);
});

it('keeps the cause when entries follow the failure report', async () => {
  const fake = createLogFake();
  const deployment = fake.addEndedDeployment('api', OLD_FAILURE);
  const { session } = await openLogSession(fake, deployment);
  const { cause } = session.getState();
  fake.appendLog(deployment, ['Cleanup finished.']);
  await session.refresh();
  expect(session.getState().cause).toBe(cause);
});

it('finds the cause again when a later failure report arrives', async () => {
  const fake = createLogFake();
  const deployment = fake.addEndedDeployment('api', OLD_FAILURE);
  const { session } = await openLogSession(fake, deployment);
  fake.appendLog(deployment, ['Deployment failed: The job timed out.']);
  await session.refresh();
  expect(session.getState().cause.text).toBe('The job timed out.');
});

it('finds the cause again when the rest of the failure report arrives', async () => {
  const fake = createLogFake();
  const logEntries = ['Starting.', 'Deployment failed: Command execution failed (exit code 1).'];
  const deployment = fake.addEndedDeployment('api', { ...OLD_FAILURE, logEntries });
  const { session } = await openLogSession(fake, deployment);
  fake.appendLog(deployment, [`Error: ${CAUSE}`]);
  await session.refresh();
  expect(session.getState().cause.text).toBe(CAUSE);
});

it('claims that there is no cause only once the log is complete', async () => {
  const fake = createLogFake();
  const deployment = fake.addEndedDeployment('api', { outcome: 'failed', failure: 'interrupted' });
  const { session } = await openLogSession(fake, deployment);
  expect(session.getState().cause).toBeNull();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(session.getState().cause).toBe('none');
});

it("refuses another app's deployment", async () => {
  const fake = createLogFake();
  const { session } = await openLogSession(
    fake,
    fake.startDeployment(fake.addApp({ name: 'web' })),
  );
  expect(session.getState()).toMatchObject({ document: null, problem: { kind: 'notFound' } });
});

it("redacts the server's token", async () => {
  const fake = createLogFake();
  const deployment = fake.startDeployment('api', { logEntries: [`TOKEN=${fake.token}`] });
  const { session } = await openLogSession(fake, deployment);
  expect(await session.getFullText()).toBe('TOKEN=<REDACTED>\n');
});
