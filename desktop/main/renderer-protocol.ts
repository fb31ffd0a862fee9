import type { CustomScheme } from 'electron';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const NOT_FOUND_STATUS = 404;

/** A standard, secure scheme gives the page an origin, `localStorage` and `crypto.randomUUID`. */
export const RENDERER_SCHEME: CustomScheme = {
  scheme: 'app',
  privileges: { standard: true, secure: true },
};
export const RENDERER_ORIGIN = `${RENDERER_SCHEME.scheme}://pierlight`;
export const RENDERER_URL = `${RENDERER_ORIGIN}/index.html`;

const CONTENT_SECURITY_POLICY = [
  // This includes connect-src: only the main process uses the network.
  "default-src 'none'",
  "script-src 'self'",
  // react-native-web and expo-font create their style elements at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "font-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

async function readRendererFile(directory: string, url: string): Promise<Response> {
  const filePath = path.join(directory, decodeURIComponent(new URL(url).pathname));
  const contentType = CONTENT_TYPES[path.extname(filePath)];
  const isInDirectory = filePath.startsWith(directory + path.sep);
  if (!url.startsWith(`${RENDERER_ORIGIN}/`) || !isInDirectory || contentType === undefined) {
    throw new Error(`url "${url}" names no file of the renderer.`);
  }
  return new Response(new Uint8Array(await readFile(filePath)), {
    headers: {
      'Content-Type': contentType,
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
      'X-Content-Type-Options': 'nosniff',
    },
  });
}

/** Answers with a file of the exported renderer in `directory`, and with 404 for any other URL. */
export function serveRendererFile(directory: string, url: string): Promise<Response> {
  return readRendererFile(directory, url).catch(
    () => new Response(null, { status: NOT_FOUND_STATUS }),
  );
}
