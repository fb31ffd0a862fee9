export const detail = {
  health: { healthy: 'Healthy', unhealthy: 'Unhealthy' },
  neverDeployed: 'Not deployed',
  branch: 'Branch {{branch}}',
  currentCommit: 'Current commit {{commit}}',
  crashed: {
    title: 'The container exited on its own',
    message: 'Start it again. If it keeps crashing, its last output in Coolify usually says why.',
  },
  active: {
    title: 'In progress',
    viewLog: 'View log',
    stalled:
      'It has been active for over two hours, and can hold up the queue. Cancel it and deploy again.',
    cancelInCoolify: 'Cancel in Coolify',
    cancelUnsupported: "This Coolify version can't cancel from here.",
  },
  chart: {
    title: 'Deploy time',
    failedCount: '{{count}} of {{total}} failed',
    summary: 'Chart of the last {{total}} deployments. They took from {{shortest}} to {{longest}}.',
  },
  history: {
    title: 'Deployments',
    live: 'Live',
    kind: { deploy: 'Deployment', restart: 'Restart', rollback: 'Rollback' },
    trigger: { push: 'Push', api: 'API', manual: 'Manual' },
    failedAfter: 'Failed after {{duration}}',
    cancelled: 'Cancelled',
    finished: 'Finished',
    failed: "Couldn't load the deployments",
    unavailable: 'The deployments load as soon as the server answers again.',
    oversized_one: '{{count}} deployment is not listed, because its log is too large to load.',
    oversized_other:
      '{{count}} deployments are not listed, because their logs are too large to load.',
    empty: {
      title: 'No deployments',
      message: 'Deploy this app and it appears here. Coolify keeps each deployment for 60 days.',
    },
  },
  containers: 'Containers',
  more: {
    title: 'More',
    runtimeLog: 'Runtime log',
    openSite: 'Open site',
    openSiteOf: 'Open the site of {{name}}',
    openCoolify: 'Open in Coolify',
    host: 'host {{host}}',
    mute: 'Mute notifications',
    muteHint: 'On this device only',
  },
  rollback: {
    title: 'Roll back',
    intro: 'Choose an earlier commit that deployed successfully.',
    current: 'Current commit',
    earlier: 'Earlier commits',
    empty: {
      title: 'Nothing to roll back to',
      message: 'No other commit among the last {{limit}} deployments went live.',
    },
    unsupported: {
      title: 'Roll back in Coolify',
      message:
        "Before version 4.3, Coolify's API has no safe way to roll back, and {{server}} runs {{version}}. Its own Rollback page works.",
      action: 'Open the Rollback page',
    },
  },
  missingResource: {
    title: 'Not on this server',
    message: "{{server}} doesn't list it. It was deleted in Coolify, or this token can't see it.",
    action: 'Go to Overview',
  },
  missingServer: {
    title: 'Unknown server',
    message: 'This link is for a server that was deleted or was never added on this device.',
    action: 'Show servers',
  },
  hiddenServer: {
    title: 'The demo is on',
    message: 'This link is for {{server}}, which is hidden while you look at sample data.',
    action: 'Exit the demo',
  },
};
