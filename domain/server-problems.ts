import {
  ServerError,
  type ServerErrorKind,
  type ServerProblem,
  TOKEN_REFUSAL_KINDS,
  type TokenRefusalKind,
} from '@/types/server-error';

export function hasErrorKind(error: unknown, ...kinds: ServerErrorKind[]): error is ServerError {
  return error instanceof ServerError && kinds.includes(error.kind);
}

export function isTokenRefusal(kind: ServerErrorKind): kind is TokenRefusalKind {
  return TOKEN_REFUSAL_KINDS.some((refusalKind) => refusalKind === kind);
}

/** The route stays closed to this token, while the other routes work. */
export function isRouteRefusal(error: unknown): boolean {
  return hasErrorKind(error, 'forbidden', 'missingAbility', 'unsupportedRoute');
}

/** True when the remedy is in the server editor, and trying again would not help. */
export function needsServerEdit({ kind }: ServerProblem): boolean {
  return [
    'tokenRejected',
    'tokenExceedsRole',
    'tokenCannotRead',
    'tokenMissing',
    'missingAbility',
    'insecureUrl',
    'redirect',
    'loginProxy',
  ].includes(kind);
}

/** Rethrows anything but a `ServerError`, so a programming error is never shown as an outage. */
export function toServerProblem(error: unknown): ServerProblem {
  if (!(error instanceof ServerError)) throw error;
  const { kind, ability, retryAtMs, serverMessage } = error;
  return { kind, ability, retryAtMs, serverMessage };
}

/** For a `catch` whose request may fail. Like `toServerProblem`, it rethrows any other error. */
export function ignoreServerError(error: unknown): null {
  if (!(error instanceof ServerError)) throw error;
  return null;
}
