import { createCommit } from '../identifiers';
import type { SimulatedDeployment, UntimedLogEntry } from '../simulation-types';
import {
  createBuildOutput,
  createCommandOutput,
  createMessage,
  formatHelperCommand,
  formatImageName,
  isBuildSkipped,
  SEPARATOR,
} from './entries';

const HELPER_IMAGE = 'ghcr.io/coollabsio/coolify-helper:1.0.12';

const OUTPUT_BEFORE_INSTALLATION = [
  '#0 building with "default" instance using docker driver',
  '#1 [internal] load build definition from Dockerfile\n#1 transferring dockerfile: 612B done\n#1 DONE 0.0s',
  '#2 [internal] load metadata for docker.io/library/node:22-alpine',
  '#2 DONE 0.9s',
  '#3 [internal] load .dockerignore\n#3 transferring context: 142B done\n#3 DONE 0.0s',
  '#4 [build 1/6] FROM docker.io/library/node:22-alpine\n#4 DONE 0.0s',
  '#5 [internal] load build context',
  '#5 transferring context: 4.81MB 0.3s done\n#5 DONE 0.3s',
  '#6 [runtime 2/4] RUN apk add --no-cache curl\n#6 CACHED',
  '#7 [build 2/6] WORKDIR /app\n#7 CACHED',
  '#8 [build 3/6] COPY package.json package-lock.json ./\n#8 DONE 0.1s',
  '#9 [build 4/6] RUN npm ci',
  '#9 3.114 npm warn deprecated inflight@1.0.6: This module is not supported',
  '#9 3.472 npm warn deprecated glob@7.2.3: Glob versions prior to v9 are no longer supported',
];

const OUTPUT_AFTER_INSTALLATION = [
  '#9 18.42 added 612 packages in 18s',
  '#9 18.43 118 packages are looking for funding\n#9 18.44 found 0 vulnerabilities',
  '#9 DONE 19.1s',
  '#10 [build 5/6] COPY . .',
  '#10 DONE 0.3s',
  '#11 [build 6/6] RUN npm run build',
];

function formatSource({ app }: SimulatedDeployment): string {
  return app.branch === null ? app.name : `acme/${app.name}:${app.branch}`;
}

function createPreparationScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  const { uuid, host, kind } = deployment;
  const source = formatSource(deployment);
  const runCommand = `docker run -d --network coolify --name ${uuid} --rm ${HELPER_IMAGE}`;
  return [
    createMessage(
      kind === 'restart'
        ? `Restarting ${source} on ${host.name}.`
        : `Starting deployment of ${source} to ${host.name}.`,
    ),
    createMessage(`Preparing container with helper image: ${HELPER_IMAGE}`),
    createCommandOutput('helper', runCommand, createCommit(runCommand)),
  ];
}

function createCloneScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  const { uuid, app, commit } = deployment;
  const remote = `https://x-access-token:<REDACTED>@git.example.com/acme/${app.name}.git`;
  const directory = `/artifacts/${uuid}`;
  const reference = `refs/heads/${app.branch}`;
  return [
    createCommandOutput(
      'resolve',
      formatHelperCommand(deployment, `git ls-remote ${remote} ${reference}`),
      `${commit}\t${reference}`,
    ),
    SEPARATOR,
    createMessage(`Importing ${formatSource(deployment)} (commit sha ${commit}) to ${directory}.`),
    createCommandOutput(
      'clone',
      formatHelperCommand(deployment, `git clone --depth=1 ${remote} ${directory}`),
      `Cloning into '${directory}'...`,
    ),
  ];
}

function createBuildScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  const { app, extraBuildOutput } = deployment;
  return [
    createMessage(`Image not found (${formatImageName(deployment)}). Building new image.`),
    SEPARATOR,
    createMessage('Building docker image started.'),
    createMessage('To check the current progress, click on Show Debug Logs.'),
    ...createBuildOutput(deployment, [
      ...OUTPUT_BEFORE_INSTALLATION,
      ...extraBuildOutput,
      ...OUTPUT_AFTER_INSTALLATION,
      `#11 0.412 > ${app.name}@3.8.0 build\n#11 0.412 > tsc -p tsconfig.build.json`,
    ]),
  ];
}

/** Everything up to the compiler's result, which is the same for every outcome. */
export function createOpeningScript(deployment: SimulatedDeployment): UntimedLogEntry[] {
  const preparation = createPreparationScript(deployment);
  if (deployment.app.buildPack === 'dockerimage') {
    return [...preparation, createMessage('Pulling latest images from the registry.')];
  }
  if (isBuildSkipped(deployment)) {
    const image = formatImageName(deployment);
    return [
      ...preparation,
      createMessage(`Image found (${image}) with the same Git Commit SHA. Build step skipped.`),
    ];
  }
  return [...preparation, ...createCloneScript(deployment), ...createBuildScript(deployment)];
}
