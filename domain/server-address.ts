import { toASCII } from 'punycode.js';

import { cleanPastedText, joinWrappedLines } from './pasted-text';

const MAX_ADDRESS_LENGTH = 2048;
const MAX_HOSTNAME_LENGTH = 253;

const HTTPS_PREFIX = /^https:\/\//i;
/** The digits exclude `host:8000`, whose host looks like a scheme. */
const ANY_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
/** Left over when a whole address is pasted after a typed `https://`. */
const REPEATED_PREFIX = /^https:\/\/(?=https?:\/\/)/i;
const HOSTNAME_LABEL = /^[a-z\d_-]{1,63}$/;

export type AddressErrorCode =
  | 'addressRequired'
  | 'addressTooLong'
  | 'missingScheme'
  | 'insecureAddress'
  | 'invalidAddress'
  | 'credentialsInAddress';

type AddressResult = { origin: string } | { errorCode: AddressErrorCode };

function isValidHostname(hostname: string): boolean {
  const isIpv6 = hostname.startsWith('[');
  if (isIpv6) return true;
  const labels = hostname.split('.');
  return (
    hostname.length <= MAX_HOSTNAME_LENGTH && labels.every((label) => HOSTNAME_LABEL.test(label))
  );
}

function parseHttpsAddress(address: string): AddressResult {
  try {
    const url = new URL(address);
    if (url.username !== '' || url.password !== '') return { errorCode: 'credentialsInAddress' };
    // Expo's URL leaves an international host name as it was typed.
    const hostname = toASCII(url.hostname.normalize('NFKC').toLowerCase()).replace(/\.$/, '');
    if (!isValidHostname(hostname)) return { errorCode: 'invalidAddress' };
    return { origin: new URL(`https://${hostname}:${url.port}`).origin };
  } catch {
    return { errorCode: 'invalidAddress' };
  }
}

/** Reduces any https address of a Coolify instance, such as a dashboard page, to its origin. */
export function parseServerAddress(input: string): AddressResult {
  if (input.length > MAX_ADDRESS_LENGTH) return { errorCode: 'addressTooLong' };
  const address = joinWrappedLines(cleanPastedText(input)).replace(REPEATED_PREFIX, '');
  if (address === '') return { errorCode: 'addressRequired' };
  if (HTTPS_PREFIX.test(address)) return parseHttpsAddress(address);
  return { errorCode: ANY_SCHEME.test(address) ? 'insecureAddress' : 'missingScheme' };
}
