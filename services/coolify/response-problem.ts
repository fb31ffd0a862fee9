import { HttpStatusCode } from 'axios';
import { z } from 'zod';

import type { ServerErrorKind, ServerProblem } from '@/types/server-error';

import { parseJson } from './parse-body';
import { readRetryAtMs } from './response-headers';
import type { ReceivedResponse } from './send-request';

/** Returns the first line of a text from the server, redacted and shortened. */
export type Summarize = (text: string) => string;

const MISSING_ABILITY_PREFIX = 'Missing required permissions: ';

/** Coolify has no error codes, so only the start of `message` tells these refusals apart. */
const KINDS_BY_MESSAGE_PREFIX: [prefix: string, kind: ServerErrorKind][] = [
  ['Unauthenticated.', 'tokenRejected'],
  ['Invalid token.', 'tokenRejected'],
  ['API is disabled', 'apiDisabled'],
  ['You are not allowed to access the API', 'ipNotAllowed'],
  ['Missing required team role', 'tokenExceedsRole'],
  ['This API token has permissions (', 'tokenExceedsRole'],
  ['This API token has more access', 'tokenExceedsRole'],
  ['Deployment queue is full', 'queueFull'],
];

const URL_ORIGIN = /^(https?:)?\/\/[^/?#]*/i;
const LOGIN_LOCATION = /log[-_]?in|sign[-_]?in|auth|sso|[?&](rd|redirect_ur[il]|client_id)=/i;
const LOGIN_PAGE = /type=["']?password|authelia|authentik|oauth2[-_ ]proxy|cloudflare ?access/i;

const errorBodySchema = z.object({
  message: z.string(),
  errors: z.record(z.string(), z.array(z.string())).optional().catch(undefined),
});

/** A proxy's JSON can have a `message` too, but it comes with keys that Coolify never sends. */
const coolifyRefusalSchema = z.strictObject({
  message: z.string(),
  success: z.boolean().optional(),
  error: z.string().optional(),
  docs: z.string().optional(),
});

function classifyRedirect({ headers }: ReceivedResponse): ServerErrorKind {
  const target = (headers.get('location') ?? '').replace(URL_ORIGIN, '');
  return !target.startsWith('/api/') && LOGIN_LOCATION.test(target) ? 'loginProxy' : 'redirect';
}

function classifyRefusal(status: number, body: unknown): ServerErrorKind {
  const refusal = coolifyRefusalSchema.safeParse(body).data;
  switch (status) {
    case HttpStatusCode.Unauthorized:
      return 'loginProxy';
    case HttpStatusCode.Forbidden:
      return refusal ? 'forbidden' : 'loginProxy';
    case HttpStatusCode.NotFound:
      if (!refusal) return 'notCoolify';
      return refusal.docs === undefined ? 'notFound' : 'unsupportedRoute';
    default:
      return errorBodySchema.safeParse(body).success ? 'rejected' : 'notCoolify';
  }
}

function findProblemByMessage(message: string): ServerProblem | null {
  if (message.startsWith(MISSING_ABILITY_PREFIX)) {
    const ability = message.slice(MISSING_ABILITY_PREFIX.length);
    return { kind: ability === 'read' ? 'tokenCannotRead' : 'missingAbility', ability };
  }
  const match = KINDS_BY_MESSAGE_PREFIX.find(([prefix]) => message.startsWith(prefix));
  return match ? { kind: match[1] } : null;
}

function findProblemByStatus(response: ReceivedResponse, body: unknown): ServerProblem {
  if (response.status === HttpStatusCode.TooManyRequests) {
    return { kind: 'rateLimited', retryAtMs: readRetryAtMs(response) };
  }
  if (response.status >= HttpStatusCode.InternalServerError) return { kind: 'serverFailure' };
  return { kind: classifyRefusal(response.status, body) };
}

/** Returns null for a successful response. */
export function findResponseProblem(
  response: ReceivedResponse,
  summarize: Summarize,
): ServerProblem | null {
  const { status, type, text } = response;
  if (type === 'opaqueredirect') return { kind: 'redirect' };
  if (status < HttpStatusCode.MultipleChoices) return null;
  if (status < HttpStatusCode.BadRequest) return { kind: classifyRedirect(response) };

  const body = parseJson(text);
  const errorBody = errorBodySchema.safeParse(body).data;
  if (!errorBody) return findProblemByStatus(response, body);

  // A validation failure states its reason in `errors`, under a generic `message`.
  const [fieldMessage] = Object.values(errorBody.errors ?? {}).flat();
  const serverMessage = summarize(fieldMessage ?? errorBody.message);
  const problem =
    findProblemByMessage(summarize(errorBody.message)) ?? findProblemByStatus(response, body);
  return { ...problem, serverMessage };
}

/** Classifies the `text` of a successful response that is not what its route returns. */
export function classifyUnexpectedBody(text: string): ServerErrorKind {
  // Android reports a dropped connection as a complete response.
  const isTruncatedJson = /^\s*([[{]|$)/.test(text);
  if (isTruncatedJson) return 'malformedResponse';
  return LOGIN_PAGE.test(text) ? 'loginProxy' : 'notCoolify';
}
