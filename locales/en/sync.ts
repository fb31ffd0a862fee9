export const sync = {
  title: 'Sync',
  available: {
    title: 'Synced through iCloud',
    message: 'Servers, favourites and preferences. Tokens stay on each device.',
  },
  unavailable: {
    title: 'Stored on this device only',
    message: 'Syncing needs iCloud on an iPhone, iPad or Mac.',
  },
  paused: {
    title: 'Your iCloud account has changed',
    message:
      'Sync is paused. Resuming uploads your server list, favourites and preferences to the new account.',
    action: 'Resume sync',
  },
  full: {
    title: "Pierlight's iCloud storage is full",
    message:
      "New changes stay on this device. Delete a server that you no longer use to free its favourites' space.",
  },
};
