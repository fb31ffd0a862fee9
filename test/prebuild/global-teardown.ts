import { rmSync } from 'node:fs';

import { getProjectPath } from './generated-project';

export default function tearDownPrebuild(): void {
  rmSync(getProjectPath(), { recursive: true });
}
