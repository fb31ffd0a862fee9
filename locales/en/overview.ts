export const overview = {
  tab: 'Overview',
  checking: 'Checking…',
  searchPlaceholder: 'Name, project or branch',
  lastUpdated: 'Last updated {{time}}',
  pollingOff: 'Automatic checks are off',
  lastKnown: 'Last seen: {{summary}}',
  allIncidents: 'Show all {{count}} incidents',
  offline: "Can't reach {{server}}. Showing {{time}}.",
  rateLimited: 'Coolify has asked for a pause. Checks resume at {{time}}.',
  hostUnreachable: 'Host {{host}} is unreachable',
  unnamedHostUnreachable: 'A host is unreachable',
  hostUnreachableMessage:
    "Coolify can't connect to it. Check that the machine is on and accepts SSH.",
  empty: {
    title: 'No apps on this server',
    message: 'Apps, services and databases appear here as soon as you create them in Coolify.',
    action: 'Open Coolify',
  },
  notLoaded: { title: 'Nothing loaded yet', message: 'Refresh to load the apps of this server.' },
  noMatch: { title: 'No match', message: 'Nothing on this server matches “{{query}}”.' },
};
