import type { SimulatedDeployment, UntimedLogEntry } from '../simulation-types';

const MESSAGE_BATCH = 1;
const COMMAND_BATCHES = {
  helper: 2,
  resolve: 3,
  clone: 4,
  build: 5,
  start: 6,
  inspect: 7,
  containerLog: 8,
  cleanup: 9,
};

/** One of Coolify's own messages. */
export function createMessage(output: string): UntimedLogEntry {
  return { output, stream: 'stdout', command: null, batch: MESSAGE_BATCH, isHidden: false };
}

export function createErrorMessage(output: string): UntimedLogEntry {
  return { ...createMessage(output), stream: 'stderr' };
}

export const SEPARATOR = createMessage('----------------------------------------');

/** Docker and Git write normal progress to `stderr`. */
export function createCommandOutput(
  step: keyof typeof COMMAND_BATCHES,
  command: string,
  output: string,
): UntimedLogEntry {
  return { output, stream: 'stderr', command, batch: COMMAND_BATCHES[step], isHidden: true };
}

export function formatHelperCommand({ uuid }: SimulatedDeployment, command: string): string {
  return `docker exec ${uuid} bash -c '${command}'`;
}

export function formatBuildCommand(deployment: SimulatedDeployment): string {
  return formatHelperCommand(deployment, 'bash /artifacts/build.sh');
}

export function createBuildOutput(
  deployment: SimulatedDeployment,
  outputs: string[],
): UntimedLogEntry[] {
  const command = formatBuildCommand(deployment);
  return outputs.map((output) => createCommandOutput('build', command, output));
}

export function formatImageName({ app, commit }: SimulatedDeployment): string {
  return `${app.uuid}:${commit}`;
}

export function isBuildSkipped({ kind, app }: SimulatedDeployment): boolean {
  return kind !== 'deploy' || app.buildPack === 'dockerimage';
}
