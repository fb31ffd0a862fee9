import type { Reply } from './types';

export function createJsonReply(
  body: unknown,
  status = 200,
  headers: Record<string, string> = {},
): Reply {
  return {
    status,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  };
}

export function createMessageReply(
  status: number,
  message: string,
  headers?: Record<string, string>,
): Reply {
  return createJsonReply({ message }, status, headers);
}

/** Coolify also sends plain text as `text/html`. */
export function createHtmlReply(body: string, status = 200): Reply {
  return { status, headers: { 'Content-Type': 'text/html; charset=UTF-8' }, body };
}

export function createPageReply(title: string, status = 200): Reply {
  return createHtmlReply(
    `<!DOCTYPE html><html><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`,
    status,
  );
}

export function createRedirectReply(location: string): Reply {
  return addHeaders(createPageReply('Redirecting', 302), { Location: location });
}

export function createNotFoundReply(subject: string): Reply {
  return createMessageReply(404, `${subject} not found.`);
}

export function createRateLimitReply(retryAfterSeconds: number): Reply {
  return createMessageReply(429, 'Too Many Attempts.', { 'Retry-After': `${retryAfterSeconds}` });
}

export function addHeaders(reply: Reply, headers: Record<string, string>): Reply {
  return { ...reply, headers: { ...reply.headers, ...headers } };
}
