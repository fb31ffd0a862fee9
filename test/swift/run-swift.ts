import { execFileSync } from 'node:child_process';

export function getDriverPath(): string {
  const driverPath = process.env.SWIFT_DRIVER_PATH;
  if (!driverPath) throw new Error('SWIFT_DRIVER_PATH is not set. Run npm run test:swift.');
  return driverPath;
}

/** Runs a command of main.swift. A parameter that is not a string is passed as JSON. */
export function runSwift(command: string, ...parameters: unknown[]) {
  const texts = parameters.map((value) =>
    typeof value === 'string' ? value : JSON.stringify(value),
  );
  return JSON.parse(execFileSync(getDriverPath(), [command, ...texts], { encoding: 'utf8' }));
}

/** Swift's encoder leaves out a property that is nil. */
export function omitNulls(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value, (_key, item) => item ?? undefined));
}
