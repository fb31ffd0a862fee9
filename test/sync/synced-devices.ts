import { createFakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { createFakeCloud } from '../fakes/fake-cloud';
import { createTestDevice, launchServices } from '../support/test-device';

/** A phone and a tablet on one iCloud account, and two servers that both can reach. */
export async function launchSyncedDevices() {
  const cloud = createFakeCloud();
  const fake = createFakeCoolify();
  const otherFake = createFakeCoolify({ baseUrl: 'https://other.pierlight.test' });

  async function launchDevice() {
    const syncStore = cloud.createSyncStore();
    const device = createTestDevice([fake, otherFake], { syncStore });
    const services = await launchServices(device);
    return { device, syncStore, services, getState: services.store.getState };
  }

  return { cloud, fake, otherFake, phone: await launchDevice(), tablet: await launchDevice() };
}
