import { toASCII } from 'punycode.js';

import { cleanPastedText } from './pasted-text';

const MAX_ADDRESS_LENGTH = 2048;
const MAX_HOSTNAME_LENGTH = 253;

/** Left over when a whole address is pasted after a typed `https://`. */
const REPEATED_PREFIX = /^https:\/\/(?=https?:\/\/)/i;
/** Skips a label such as `COOLIFY_URL=`, but not the path or the query of another address. */
const HTTPS_PREFIX = /^[^/?]*?https:\/\//i;
/** The path, the query, the fragment, or the target of a Markdown link. */
const AUTHORITY_END = /[/\\?#]|\]\(/;
/** What a sentence or its markup puts after an address. */
const TRAILING_PUNCTUATION = /["'`>)*”“’«»」]{0,3}[.,;!]?$/;
/** The host's end is unclear: there is a space, a line break or the scheme of a second address. */
const EXTRA_TEXT = /\s|https?:$/i;
/** The digits exclude `host:8000`, whose host looks like a scheme. */
const ANY_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
/** A new Coolify answers on this port, and never with TLS. */
const PLAIN_HTTP_PORT = /:8000\b/;
const HOSTNAME_LABEL = /^[a-z\d_-]{1,63}$/;
const IPV4_HOSTNAME = /^[\d.]+$/;

export type AddressErrorCode =
  | 'addressRequired'
  | 'addressTooLong'
  | 'missingScheme'
  | 'insecureAddress'
  | 'plainHttpPort'
  | 'invalidAddress'
  | 'extraTextInAddress'
  | 'credentialsInAddress';

type AddressResult = { origin: string } | { errorCode: AddressErrorCode };

function isValidHostname(hostname: string, authority: string): boolean {
  const isIpv6 = hostname.startsWith('[');
  if (isIpv6) return true;
  // A URL parser completes the mistyped `192.0.2` to the other address `192.0.0.2`.
  if (IPV4_HOSTNAME.test(hostname)) return authority.startsWith(hostname);
  const labels = hostname.split('.');
  return (
    hostname.length <= MAX_HOSTNAME_LENGTH && labels.every((label) => HOSTNAME_LABEL.test(label))
  );
}

function parseAuthority(authority: string): AddressResult {
  if (EXTRA_TEXT.test(authority)) return { errorCode: 'extraTextInAddress' };
  if (authority.includes('@')) return { errorCode: 'credentialsInAddress' };
  try {
    const url = new URL(`https://${authority}`);
    // Expo's URL leaves an international host name as it was typed.
    const hostname = toASCII(url.hostname.toLowerCase()).replace(/\.$/, '');
    if (!isValidHostname(hostname, authority)) return { errorCode: 'invalidAddress' };
    return { origin: new URL(`https://${hostname}:${url.port}`).origin };
  } catch {
    return { errorCode: 'invalidAddress' };
  }
}

function classifyNonHttpsText(text: string): AddressErrorCode {
  if (text === '') return 'addressRequired';
  if (PLAIN_HTTP_PORT.test(text)) return 'plainHttpPort';
  return ANY_SCHEME.test(text) ? 'insecureAddress' : 'missingScheme';
}

/** Reduces any https address of a Coolify instance, such as a dashboard page, to its origin. */
export function parseServerAddress(input: string): AddressResult {
  if (input.length > MAX_ADDRESS_LENGTH) return { errorCode: 'addressTooLong' };
  const text = cleanPastedText(input).replace(REPEATED_PREFIX, '');
  if (!HTTPS_PREFIX.test(text)) return { errorCode: classifyNonHttpsText(text) };
  const [authority = ''] = text.replace(HTTPS_PREFIX, '').split(AUTHORITY_END, 1);
  return parseAuthority(authority.replace(TRAILING_PUNCTUATION, ''));
}
