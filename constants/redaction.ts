/** Replaces a secret in displayed text. Coolify uses the same placeholder. */
export const REDACTED = '<REDACTED>';
