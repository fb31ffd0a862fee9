import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { installFakeClock } from '../support/fake-clock';
import { pressButton } from '../support/render-app';
import { getResourceNames } from '../support/resource-rows';
import { renderFilledEditor } from '../support/server-editor';

installFakeClock();

it('acceptance check 2: an added server lists its apps as deploying, failing, quiet', async () => {
  const fake = createFakeCoolify();
  fake.addApp({ name: 'api' });
  fake.addApp({ name: 'billing', status: 'running:unhealthy' });
  fake.startDeployment(fake.addApp({ name: 'checkout' }));
  await renderFilledEditor(fake);

  await pressButton('Save');

  expect(getResourceNames()).toEqual(['checkout', 'billing', 'api']);
});
