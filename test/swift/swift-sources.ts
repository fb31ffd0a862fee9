import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

export function readSource(relativePath: string): string {
  return readFileSync(path.join(REPOSITORY_ROOT, relativePath), 'utf8');
}

export function listSwiftFiles(directory: string): string[] {
  return readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.swift'))
    .map((name) => path.join(directory, name));
}

function importsOnlyFoundation(relativePath: string): boolean {
  const imports = readSource(relativePath).match(/^(internal )?import .+$/gm) ?? [];
  return imports.every((line) => line === 'import Foundation');
}

const SWIFT_FILES = ['native', 'targets'].flatMap(listSwiftFiles);
export const FOUNDATION_FILES = SWIFT_FILES.filter(importsOnlyFoundation);
export const APPLE_FRAMEWORK_FILES = SWIFT_FILES.filter((file) => !importsOnlyFoundation(file));

/** Runs the `swiftc` on the path, in the language mode of both Xcode targets. */
export function runCompiler(...parameters: string[]): void {
  const { error, status, stderr } = spawnSync('swiftc', ['-swift-version', '5', ...parameters], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
  });
  if (error) throw new Error(`These tests need swiftc 6 on the path: ${error.message}`);
  if (status !== 0) throw new Error(`swiftc exited with status ${status}:\n${stderr}`);
}
