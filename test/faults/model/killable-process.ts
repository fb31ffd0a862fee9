import { launchServices, type TestDevice } from '../../support/test-device';

/**
 * One launch of the app that can be killed before any write. Scheduling a notification counts as a
 * write. After the kill, nothing that the process attempts reaches the device or the network.
 */
export async function launchKillableProcess(device: TestDevice) {
  const { fetch, keyValueStore, notifications } = device.adapters;
  let remainingWriteCount = Infinity;
  let isKilled = false;

  function guardCall(call) {
    return (...parameters) => (isKilled ? new Promise(() => {}) : call(...parameters));
  }

  function guardWrite(write) {
    return (...parameters) => {
      isKilled ||= remainingWriteCount === 0;
      remainingWriteCount -= 1;
      return guardCall(write)(...parameters);
    };
  }

  const adapters = {
    ...device.adapters,
    fetch: guardCall(fetch),
    keyValueStore: {
      ...keyValueStore,
      setItem: guardWrite(keyValueStore.setItem),
      removeItem: guardWrite(keyValueStore.removeItem),
    },
    notifications: { ...notifications, schedule: guardWrite(notifications.schedule) },
  };

  return {
    services: await launchServices({ ...device, adapters }),
    isKilled: () => isKilled,
    killAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
  };
}
