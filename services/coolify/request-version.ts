import { hasErrorKind } from '@/domain/server-problems';
import { ServerError, type ServerErrorKind } from '@/types/server-error';

import type { HttpClient } from './http-client';
import { classifyUnexpectedBody } from './response-problem';

/** An operator can override the version, so any short line that is not HTML or JSON is one. */
const VERSION_TEXT = /^[^<>{}[\]\r\n]{1,64}$/;

/** Every Coolify has this route, and it takes no input that could be rejected. */
const FOREIGN_ERROR_KINDS: ServerErrorKind[] = ['notFound', 'unsupportedRoute', 'rejected'];

async function requestVersionText(http: HttpClient): Promise<string> {
  try {
    return await http.requestText({ method: 'GET', path: ['version'] });
  } catch (error) {
    const isForeign = hasErrorKind(error, ...FOREIGN_ERROR_KINDS);
    throw isForeign ? new ServerError({ kind: 'notCoolify' }) : error;
  }
}

export async function requestVersion(http: HttpClient): Promise<string> {
  const text = (await requestVersionText(http)).trim();
  if (VERSION_TEXT.test(text)) return http.summarize(text);
  const kind = classifyUnexpectedBody(text);
  // This route returns plain text, so JSON comes from another API.
  const isJson = kind === 'malformedResponse' && text !== '';
  throw new ServerError({ kind: isJson ? 'notCoolify' : kind });
}
