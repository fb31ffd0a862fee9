export const actions = {
  label: {
    redeploy: 'Redeploy',
    start: 'Start',
    restart: 'Restart',
    stop: 'Stop',
    rollBack: 'Roll back',
    cancel: 'Cancel deploy',
  },
  pending: {
    redeploy: 'Queueing',
    start: 'Starting',
    restart: 'Restarting',
    stop: 'Stopping',
    rollBack: 'Queueing',
    cancel: 'Cancelling',
  },
  question: {
    redeploy: 'Redeploy {{name}}?',
    start: 'Start {{name}}?',
    restart: 'Restart {{name}}?',
    stop: 'Stop {{name}}?',
    rollBack: 'Roll {{name}} back to {{commit}}?',
    cancel: 'Cancel the deploy of {{name}}?',
  },
  effect: {
    redeploy: 'Its newest code is built and goes live on {{server}}.',
    startApp: 'It is deployed on {{server}} and goes online.',
    start: 'Its containers start on {{server}}.',
    restart: 'It restarts on {{server}} and may be briefly unavailable.',
    stopApp: 'It goes offline on {{server}} until you deploy it again.',
    stop: 'It goes offline on {{server}} until you start it again.',
    rollBack:
      "That commit goes live on {{server}} with today's settings, until the next push or redeploy.",
    cancel: 'The deployment on {{server}} ends without finishing.',
  },
  warning: {
    newCode:
      'This restart can ship new code. Coolify may build the newest commit or pull a newer image.',
    newImage: 'Coolify pulls each image again first, so a newer version may start.',
    dockerCleanup:
      'This Coolify version also runs Docker cleanup, which can delete the images that a rollback needs.',
  },
  skipBuildCache: 'Skip the build cache',
  keepDeploying: 'Keep deploying',
  simulated: 'Simulated in the demo. No real server was changed.',
  accepted: {
    redeploy: 'Deploy of {{name}} queued',
    start: 'Starting {{name}}',
    restart: 'Restarting {{name}}',
    stop: 'Stopping {{name}}',
    rollBack: 'Rollback of {{name}} queued',
    cancel: 'Deploy of {{name}} cancelled',
  },
  refused: {
    redeploy: "Couldn't redeploy {{name}}",
    start: "Couldn't start {{name}}",
    restart: "Couldn't restart {{name}}",
    stop: "Couldn't stop {{name}}",
    rollBack: "Couldn't roll back {{name}}",
    cancel: "Couldn't cancel the deploy of {{name}}",
  },
  alreadyQueued: {
    title: 'A deploy of {{name}} is already queued',
    message: 'No second one was started.',
  },
  notQueued:
    'Coolify answered, but created no deployment. Its queue may be full, so try again when a deployment has finished.',
  unknown: {
    title: 'Outcome unknown for {{name}}',
    message:
      'The server gave no clear answer, but may have acted on the request. Check the status before you try again.',
  },
  busy: {
    title: 'Another action on {{name}} is under way',
    message: 'Nothing was sent. Try again when it has finished.',
  },
  finished: {
    deploy: '{{name}} is deployed',
    restart: '{{name}} has restarted',
    rollback: '{{name}} is rolled back',
  },
  failedHint: 'Open its log to see why.',
  statusReached: {
    start: '{{name}} is running',
    restart: '{{name}} has restarted',
    stop: '{{name}} has stopped',
  },
  statusTimedOut: {
    start: 'Start of {{name}} not confirmed',
    restart: 'Restart of {{name}} not confirmed',
    stop: 'Stop of {{name}} not confirmed',
  },
  statusTimedOutHint:
    'Coolify accepted the request, but no result has arrived. Check it in Coolify.',
};
