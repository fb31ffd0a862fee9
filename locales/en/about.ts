export const about = {
  title: 'About',
  appName: 'Pierlight',
  version: 'Version {{version}}',
  privacy: 'Privacy',
  statements: {
    network: {
      title: 'Only you and your server',
      message:
        'Pierlight talks to the servers that you add, over HTTPS. There is no account, no analytics and no tracking.',
    },
    secrets: {
      title: 'Tokens stay on this device',
      message: 'Tokens and extra headers are kept in secure storage and are never synced.',
    },
    sync: {
      title: 'Sync uses your own iCloud',
      message: 'Where iCloud is available, it holds your server list, favourites and settings.',
    },
    notifications: {
      title: 'No push service',
      message: 'Notifications are created on this device.',
    },
  },
  independence:
    'Pierlight is an independent app. It is not affiliated with or endorsed by Coolify.',
  licences: 'Licences',
  fonts: 'Fonts',
  libraries: 'Libraries',
};
