import { loadFailureLogs } from '@/test/support/failure-logs';
import { runInSlices } from '@/utils/run-in-slices';

import { findLikelyCause } from './find-likely-cause';

const failureLogs = loadFailureLogs();

it.each(failureLogs.filter(({ expectedCauses }) => expectedCauses.length > 0))(
  'finds the cause in $name',
  async ({ entries, expectedCauses }) => {
    const cause = await runInSlices(findLikelyCause(entries));
    const expectedCause = expectedCauses.find((text) => cause?.text.includes(text));
    expect(cause?.text).toContain(expectedCause ?? expectedCauses[0]);
  },
);

it.each(failureLogs.filter(({ expectedCauses }) => expectedCauses.length === 0))(
  'claims no cause in $name',
  async ({ entries }) => {
    expect(await runInSlices(findLikelyCause(entries))).toBeNull();
  },
);
