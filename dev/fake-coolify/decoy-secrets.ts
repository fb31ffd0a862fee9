/** Values that a real Coolify leaks in its responses. The app must never store or show one. */
export const DECOY_SECRETS = {
  webhookSecret: 'decoy-webhook-secret-fc9974f8f6a50cee',
  basicAuthPassword: 'decoy-basic-auth-password-16e2579c',
  gitPassword: 'decoy-git-password-a2c1313f',
  databasePassword: 'decoy-database-password-9b1640fe',
  composePassword: 'decoy-compose-password-5cf98fbd',
  sentinelToken: 'decoy-sentinel-token-043a718774c572bd',
  proxyDnsToken: 'decoy-proxy-dns-token-148de9c5',
  environmentValue: 'decoy-environment-value-2e7d2c03',
};
