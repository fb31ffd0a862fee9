import bundledLicences from '@/assets/licences.json';

import { collectLicences } from './collect-licences';

describe('assets/licences.json', () => {
  it('equals the output of `npm run generate:licences`', () => {
    expect(bundledLicences).toEqual(collectLicences());
  });
});
