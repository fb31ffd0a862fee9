export const problems = {
  tokenRejected: {
    title: 'Token rejected',
    message:
      'It is wrong, expired or revoked. Create a new token in Coolify and enter it for this server.',
  },
  tokenExceedsRole: {
    title: 'Token exceeds your role',
    message:
      'It has more permissions than you have in this team. Create a read-only token, or ask a team admin for one.',
  },
  tokenCannotRead: {
    title: "This token can't read",
    message: 'Create one that has read, read:sensitive and deploy.',
  },
  apiDisabled: {
    title: "Coolify's API is turned off",
    message: 'In Coolify, turn on API access under Settings › Advanced.',
  },
  ipNotAllowed: {
    title: 'Your IP address is not allowed',
    message:
      'Connect to your VPN, or add this address to Allowed IPs in Coolify under Settings › Advanced.',
  },
  insecureUrl: {
    title: 'Secure connection required',
    message: 'Use an address that starts with https://.',
  },
  tokenMissing: {
    title: 'Enter the token on this device',
    message: 'Tokens are never synced, so each device asks for it once.',
  },
  keychainUnavailable: {
    title: 'Secure storage is unavailable',
    message: 'Unlock this device and try again. Nothing was lost.',
  },
  timeout: {
    title: 'The server took too long',
    message: 'Check that it is running and that your VPN is on, then try again.',
  },
  network: {
    title: "Can't reach the server",
    message: 'Check your connection, your VPN and the address, then try again.',
  },
  untrustedCertificate: {
    title: 'Certificate not trusted',
    message:
      'Renew the certificate if it has expired. If it comes from your own authority, install and trust that authority on this device.',
  },
  tooLarge: {
    title: 'Too large to load',
    message: 'The answer is over {{limit}} MB. Open it in Coolify instead.',
  },
  redirect: {
    title: 'This address redirects',
    message: 'Pierlight never follows a redirect. Enter the address that your browser ends up at.',
  },
  loginProxy: {
    title: 'A login page is in the way',
    message:
      "An access proxy guards this server. Add its service token under the server's Extra headers.",
  },
  notCoolify: {
    title: "This isn't Coolify",
    message: 'Enter the address of your Coolify dashboard, not of an app that runs on it.',
  },
  malformedResponse: {
    title: 'The answer was incomplete',
    message: 'The connection may have dropped. Try again.',
  },
  missingAbility: {
    title: 'The token lacks a permission',
    message: 'Create a token in Coolify that also has {{ability}}.',
  },
  forbidden: {
    title: 'Not allowed for this token',
    message: 'Use a token with access to this resource, or ask a team admin.',
  },
  notFound: {
    title: 'Not found',
    message: 'It may have been deleted in Coolify. Refresh to see what is there now.',
  },
  unsupportedRoute: {
    title: 'Needs a newer Coolify',
    message: 'Update Coolify, or do this in its dashboard.',
  },
  rateLimited: {
    title: 'Too many requests',
    message: 'Coolify has asked for a pause. Try again in a minute.',
  },
  queueFull: {
    title: 'The deployment queue is full',
    message: 'Wait for a deployment to finish or cancel one, then try again.',
  },
  rejected: {
    title: 'Coolify refused the request',
    message: 'Refresh to see the current state, then try again.',
  },
  serverFailure: {
    title: 'The server has a problem',
    message: 'Coolify may be restarting or updating. Try again shortly.',
  },
};
