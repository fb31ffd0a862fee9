import {
  createHtmlReply,
  createJsonReply,
  addHeaders,
  createPageReply,
  createRateLimitReply,
  createRedirectReply,
} from './replies';
import type { RecordedRequest, Reply } from './types';

const DEFAULT_RETRY_AFTER_SECONDS = 30;

export type Fault =
  // Coolify never receives the request.
  | { type: 'timeout' }
  | { type: 'networkError'; message?: string }
  | { type: 'rateLimited'; retryAfterSeconds?: number }
  | { type: 'badGateway' }
  | { type: 'htmlPage' }
  | { type: 'redirect'; location: string }
  | { type: 'response'; status: number; body: unknown; headers?: Record<string, string> }
  // Coolify handles the request, and the response is damaged or late.
  | { type: 'lostResponse' }
  | { type: 'stalledBody' }
  | { type: 'truncatedBody' }
  | { type: 'delay'; durationMs: number };

export type FaultHook = (request: RecordedRequest) => Fault | null | undefined;

/** The reply that `fault` sends in place of Coolify's, if it has one. */
export function createFaultReply(fault: Fault | null | undefined): Reply | null {
  switch (fault?.type) {
    case 'rateLimited':
      return createRateLimitReply(fault.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
    case 'badGateway':
      return createPageReply('502 Bad Gateway', 502);
    case 'htmlPage':
      return createPageReply('Welcome to nginx!');
    case 'redirect':
      return createRedirectReply(fault.location);
    case 'response': {
      const { body, status, headers = {} } = fault;
      const reply =
        typeof body === 'string' ? createHtmlReply(body, status) : createJsonReply(body, status);
      return addHeaders(reply, headers);
    }
    default:
      return null;
  }
}
