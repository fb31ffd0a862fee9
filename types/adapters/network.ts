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
  /** Decodes natively. Expo's `TextDecoder` is JavaScript, and slower on Hermes than `JSON.parse`. */
  text(): Promise<string>;
}

export type Fetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;
