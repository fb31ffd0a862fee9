import { rmSync } from 'node:fs';

import { getDriverPath } from './run-swift';

export default function removeDriver(): void {
  rmSync(getDriverPath());
}
