export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  redirect: 'manual';
  credentials: 'omit';
}

/** The part of the Fetch API's `Response` that the client reads. */
export interface HttpResponse {
  status: number;
  /** A browser reports a manual redirect as `opaqueredirect`. */
  type?: string;
  headers: Pick<Headers, 'get'>;
  body: ReadableStream<Uint8Array> | null;
}

export type Fetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;
