import type { SimulatedDeployment, UntimedLogEntry } from '../simulation-types';
import {
  createBuildOutput,
  createCommandOutput,
  createErrorMessage,
  createMessage,
  formatBuildCommand,
  formatHelperCommand,
  formatImageName,
  isBuildSkipped,
  SEPARATOR,
} from './entries';

const BUILD_CAUSE =
  "src/invoice.ts(48,27): error TS2339: Property 'vatId' does not exist on type 'Customer'.";
const HEALTH_CHECK_CAUSE = 'Error: connect ECONNREFUSED 10.0.1.7:6379';
const PROCESS_FAILURE =
  'process "/bin/sh -c npm run build" did not complete successfully: exit code: 2';
const FAILURE_SEPARATOR = createErrorMessage('========================================');

function formatContainerName({ app, id }: SimulatedDeployment): string {
  return `${app.uuid}-${id}`;
}

/** A deployment that builds nothing can only fail at its health check. */
function getFailure(deployment: SimulatedDeployment): SimulatedDeployment['failure'] {
  const { failure } = deployment;
  return failure === 'build' && isBuildSkipped(deployment) ? 'healthCheck' : failure;
}

function formatBuildFailure({ cause }: SimulatedDeployment): string {
  const lines = [
    `9.871 ${cause ?? BUILD_CAUSE}`,
    '9.902 npm error Lifecycle script "build" failed',
  ];
  return [
    ...lines.map((line) => `#11 ${line}`),
    `#11 ERROR: ${PROCESS_FAILURE}`,
    '------\n > [build 6/6] RUN npm run build:',
    ...lines,
    '------\nDockerfile:14\n--------------------',
    '  12 |     COPY . .\n  13 |\n  14 | >>> RUN npm run build\n--------------------',
    `ERROR: failed to solve: ${PROCESS_FAILURE}`,
  ].join('\n');
}

function createStartScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  const container = formatContainerName(deployment);
  const buildCompletion = [
    ...createBuildOutput(deployment, [
      '#11 DONE 21.4s\n#12 [runtime 3/4] COPY --from=build /app/dist ./dist\n#12 DONE 0.2s',
      `#13 exporting to image\n#13 naming to docker.io/library/${formatImageName(deployment)} done\n#13 DONE 4.3s`,
    ]),
    createMessage('Building docker image completed.'),
  ];
  return [
    ...(isBuildSkipped(deployment) ? [] : buildCompletion),
    SEPARATOR,
    createMessage('Rolling update started.'),
    createCommandOutput(
      'start',
      formatHelperCommand(deployment, 'docker compose up -d'),
      `Container ${container} Creating\nContainer ${container} Started`,
    ),
    createMessage('New container started.'),
  ];
}

function createHealthCheckScript(
  deployment: SimulatedDeployment,
  health: 'healthy' | 'unhealthy',
): UntimedLogEntry[] {
  const command = `docker inspect --format='{{json .State.Health.Status}}' ${formatContainerName(deployment)}`;
  const result =
    health === 'healthy'
      ? 'ok | Return code: 0'
      : 'curl: (7) Failed to connect to localhost port 3000 | Return code: 1';
  return [
    createMessage('Waiting for healthcheck to pass on the new container.'),
    createMessage('Healthcheck URL (inside the container): GET: http://localhost:3000/healthz'),
    createCommandOutput('inspect', command, `"${health}"`),
    createMessage(`Attempt 1 (5 of 115 seconds) | Healthcheck status: "${health}"`),
    createMessage(`Healthcheck logs: ${result}`),
    createMessage(`New container is ${health}.`),
  ];
}

function createSuccessScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  return [
    ...createStartScript(deployment),
    ...(deployment.app.hasHealthCheck ? createHealthCheckScript(deployment, 'healthy') : []),
    createMessage('Removing old containers.'),
    createMessage('Rolling update completed.'),
  ];
}

function createHealthCheckFailureScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  const containerLog = createCommandOutput(
    'containerLog',
    `docker logs -n 100 ${formatContainerName(deployment)}`,
    [
      `> ${deployment.app.name}@3.8.0 start\n> node dist/server.js\n`,
      deployment.cause ?? HEALTH_CHECK_CAUSE,
      '    at main (/app/dist/server.js:14:11)',
    ].join('\n'),
  );
  return [
    ...createStartScript(deployment),
    ...createHealthCheckScript(deployment, 'unhealthy'),
    SEPARATOR,
    createMessage('Container logs:'),
    { ...containerLog, isHidden: false },
    SEPARATOR,
    createMessage('New container is not healthy, rolling back to the old container.'),
  ];
}

/** The entries that precede the terminal status. */
export function createResultScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  if (deployment.outcome === 'finished') return createSuccessScript(deployment);
  if (deployment.outcome === 'cancelled') return [];
  switch (getFailure(deployment)) {
    case 'build':
      return createBuildOutput(deployment, [formatBuildFailure(deployment)]);
    case 'healthCheck':
      return createHealthCheckFailureScript(deployment);
    case 'interrupted':
      return [];
  }
}

function createFailureBlock(deployment: SimulatedDeployment): UntimedLogEntry[] {
  const summary =
    getFailure(deployment) === 'build'
      ? `Deployment failed: Command execution failed (exit code 1): ${formatBuildCommand(deployment)}\nError: ${formatBuildFailure(deployment)}`
      : 'Deployment failed.';
  return [
    FAILURE_SEPARATOR,
    createErrorMessage(summary),
    { ...createErrorMessage('Error type: App\\Exceptions\\DeploymentException'), isHidden: true },
    FAILURE_SEPARATOR,
    createErrorMessage('Deployment failed. Removing the new version of your application.'),
  ];
}

/** The entries that follow the terminal status. */
export function createTrailingScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  const { uuid, outcome, failure } = deployment;
  const cleanup = [
    createMessage(`Gracefully shutting down build container: ${uuid}`),
    createCommandOutput('cleanup', `docker stop ${uuid}`, uuid),
  ];
  if (outcome === 'finished') return cleanup;
  if (outcome === 'cancelled') return [createErrorMessage('Deployment cancelled by user via API.')];
  return failure === 'interrupted' ? [] : [...createFailureBlock(deployment), ...cleanup];
}
