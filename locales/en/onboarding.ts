export const onboarding = {
  title: 'Your deploys,\nat a glance.',
  subtitle: 'Pierlight watches your Coolify server.',
  benefits: {
    alerts: { title: 'Know when it breaks', message: 'Failed deploys, with the line that did it' },
    actions: { title: 'Fix it from here', message: 'Redeploy, restart or roll back' },
    privacy: { title: 'Only you and your server', message: 'No account, no tracking' },
  },
  tryDemo: 'Try demo',
};
