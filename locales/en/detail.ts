export const detail = {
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
