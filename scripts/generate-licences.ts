/** Writes assets/licences.json, which the Licences screen shows. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { collectLicences } from './collect-licences';

const OUTPUT_PATH = path.join(__dirname, '../assets/licences.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicences(), null, 2)}\n`);
