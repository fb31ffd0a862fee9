/** Refusals that apply to every route. Polling stops until the user retries or edits the server. */
export const TOKEN_REFUSAL_KINDS = [
  'tokenRejected',
  'tokenExceedsRole',
  'tokenCannotRead',
  'apiDisabled',
  'ipNotAllowed',
] as const;
export type TokenRefusalKind = (typeof TOKEN_REFUSAL_KINDS)[number];

export type ServerErrorKind =
  | TokenRefusalKind
  // No request was sent.
  | 'insecureUrl'
  | 'tokenMissing'
  | 'keychainUnavailable'
  // No complete response arrived.
  | 'timeout'
  | 'network'
  | 'untrustedCertificate'
  | 'tooLarge'
  // The response is not from Coolify's API.
  | 'redirect'
  | 'loginProxy'
  | 'notCoolify'
  | 'malformedResponse'
  // Coolify refused this request only.
  | 'missingAbility'
  | 'forbidden'
  | 'notFound'
  | 'unsupportedRoute'
  | 'rateLimited'
  | 'queueFull'
  | 'rejected'
  | 'serverFailure';

export interface ServerProblem {
  kind: ServerErrorKind;
  /** The ability that a `missingAbility` refusal names. */
  ability?: string;
  /** For `rateLimited`: the device time, in epoch milliseconds, at which requests resume. */
  retryAtMs?: number;
  /** Coolify's own message, redacted. */
  serverMessage?: string;
}

/** The only error that a `ServerClient` throws. It never contains a secret. */
export class ServerError extends Error implements ServerProblem {
  readonly kind: ServerErrorKind;
  readonly ability?: string;
  readonly retryAtMs?: number;
  readonly serverMessage?: string;

  constructor({ kind, ability, retryAtMs, serverMessage }: ServerProblem) {
    super(`Server request failed with kind "${kind}"`);
    this.name = 'ServerError';
    this.kind = kind;
    this.ability = ability;
    this.retryAtMs = retryAtMs;
    this.serverMessage = serverMessage;
  }
}
