import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FOUNDATION_FILES, runCompiler } from './swift-sources';

/** Compiles the Foundation-only sources once, with main.swift as their command-line interface. */
export default function compileDriver(): void {
  const driverPath = path.join(tmpdir(), `pierlight-swift-${randomUUID()}`);
  runCompiler(
    '-warnings-as-errors',
    ...FOUNDATION_FILES,
    'test/swift/main.swift',
    '-o',
    driverPath,
  );
  process.env.SWIFT_DRIVER_PATH = driverPath;
}
