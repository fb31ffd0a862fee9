export const surfaces = {
  appName: 'Pierlight',
  outcome: { finished: 'Deployed', failed: 'Failed', cancelled: 'Cancelled' },
  noServer: { headline: 'No server yet', detail: 'Open Pierlight to add one.' },
  noData: { headline: 'No data yet', detail: 'Open Pierlight to load it.' },
  widget: {
    updated: 'Updated {{time}}',
    outdated: 'As of {{time}}',
    unconfirmed: 'Unconfirmed',
  },
  activity: {
    channel: 'Running deploys',
    unconfirmed: 'Status unconfirmed since {{time}}',
  },
  voice: {
    age: 'Last checked {age}.',
    appOnServer: '{{name}} on {{server}}',
    report: '{{subject}}: {{status}}',
  },
};
