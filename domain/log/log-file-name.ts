const MAX_PART_LENGTH = 60;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const UNSAFE_CHARACTERS = /[^A-Za-z0-9_]+/g;
const OUTER_HYPHEN = /^-|-$/g;

function toSafePart(text: string): string {
  return text
    .slice(0, MAX_PART_LENGTH)
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(OUTER_HYPHEN, '');
}

/** A name that every file system accepts. Without `deploymentUuid` it names a runtime log. */
export function createLogFileName(appName: string, deploymentUuid?: string): string {
  const parts =
    deploymentUuid === undefined ? [appName, 'runtime'] : [appName, 'deployment', deploymentUuid];
  return `${parts.map(toSafePart).filter(Boolean).join('-')}.txt`;
}
