import { z } from 'zod';

import { MAX_SERVER_NAME_LENGTH } from '@/constants/limits';
import type { ExtraHeader, ServerDraft } from '@/types/server';

import { cleanPastedText } from './pasted-text';
import { type AddressErrorCode, parseServerAddress } from './server-address';
import { parseServerToken, type TokenErrorCode } from './server-token';

const MAX_HEADER_NAME_LENGTH = 128;
const MAX_HEADER_VALUE_LENGTH = 4096;

/** What surrounds a header in a curl command: the option, and the backslash that ends its line. */
const CURL_SYNTAX = /^(-H|--header)\s|\s\\$/g;
/** A token of RFC 9110. */
const HEADER_NAME = /^[\w!#$%&'*+.^`|~-]+$/;
/** Android's HTTP client throws for any other character. */
const HEADER_VALUE = /^[ -~]+$/;

/** The client or the platform's HTTP stack sets these. */
const RESERVED_HEADER_NAMES = [
  'accept',
  'accept-encoding',
  'authorization',
  'cache-control',
  'connection',
  'content-length',
  'content-type',
  'host',
  'transfer-encoding',
];

type HeaderNameErrorCode =
  'headerNameRequired' | 'invalidHeaderName' | 'reservedHeaderName' | 'duplicateHeaderName';
type HeaderValueErrorCode = 'headerValueRequired' | 'headerValueTooLong' | 'invalidHeaderValue';

/** The `message` of every issue that `serverFormSchema` reports. */
export type ServerFormErrorCode =
  | 'nameRequired'
  | 'nameTooLong'
  | AddressErrorCode
  | TokenErrorCode
  | HeaderNameErrorCode
  | HeaderValueErrorCode;

function reportError(
  context: z.RefinementCtx,
  errorCode: ServerFormErrorCode,
  path: (string | number)[] = [],
): never {
  context.addIssue({ code: 'custom', message: errorCode, path });
  return z.NEVER;
}

const nameSchema = z.string().transform((input, context) => {
  // Only checked with `cleanPastedText`: a name keeps its quotes and the joiners of an emoji.
  if (cleanPastedText(input) === '') return reportError(context, 'nameRequired');
  const name = input.replace(/\s+/g, ' ').trim();
  return [...name].length > MAX_SERVER_NAME_LENGTH ? reportError(context, 'nameTooLong') : name;
});

const addressSchema = z.string().transform((input, context) => {
  const result = parseServerAddress(input);
  return 'origin' in result ? result.origin : reportError(context, result.errorCode);
});

const tokenSchema = z.string().transform((input, context) => {
  const result = parseServerToken(input);
  return 'token' in result ? result.token : reportError(context, result.errorCode);
});

/** Splits `Name: value` at its first colon. Without one, the value is empty. */
function parseHeaderLine(text: string): ExtraHeader {
  const line = cleanPastedText(cleanPastedText(text).replace(CURL_SYNTAX, ''));
  const [name = '', ...valueParts] = line.split(':');
  return { name: name.trim(), value: cleanPastedText(valueParts.join(':')) };
}

/** A header is often copied as a whole line, into either field. */
function cleanHeader(header: ExtraHeader): ExtraHeader {
  const value = cleanPastedText(header.value);
  if (value === '') return parseHeaderLine(header.name);
  const name = cleanPastedText(header.name).replace(/:$/, '');
  const valueLine = parseHeaderLine(value);
  const hasNamePrefix = value.includes(':') && valueLine.name.toLowerCase() === name.toLowerCase();
  return { name, value: hasNamePrefix ? valueLine.value : value };
}

function isEmptyHeader({ name, value }: ExtraHeader): boolean {
  return name === '' && value === '';
}

function findNameError(name: string, earlierHeaders: ExtraHeader[]): HeaderNameErrorCode | null {
  if (name === '') return 'headerNameRequired';
  if (name.length > MAX_HEADER_NAME_LENGTH || !HEADER_NAME.test(name)) return 'invalidHeaderName';
  const lowerCaseName = name.toLowerCase();
  if (RESERVED_HEADER_NAMES.includes(lowerCaseName)) return 'reservedHeaderName';
  const isDuplicate = earlierHeaders.some((header) => header.name.toLowerCase() === lowerCaseName);
  return isDuplicate ? 'duplicateHeaderName' : null;
}

function findValueError(value: string): HeaderValueErrorCode | null {
  if (value === '') return 'headerValueRequired';
  if (value.length > MAX_HEADER_VALUE_LENGTH) return 'headerValueTooLong';
  return HEADER_VALUE.test(value) ? null : 'invalidHeaderValue';
}

const extraHeadersSchema = z
  .array(z.object({ name: z.string(), value: z.string() }).transform(cleanHeader))
  .transform((headers, context) => {
    // Empty rows are dropped last, so that each issue has the index of its row in the form.
    headers.forEach((header, index) => {
      if (isEmptyHeader(header)) return;
      const nameError = findNameError(header.name, headers.slice(0, index));
      if (nameError) reportError(context, nameError, [index, 'name']);
      const valueError = findValueError(header.value);
      if (valueError) reportError(context, valueError, [index, 'value']);
    });
    return headers.filter((header) => !isEmptyHeader(header));
  });

export const serverFormSchema = z
  .object({
    name: nameSchema,
    address: addressSchema,
    token: tokenSchema,
    extraHeaders: extraHeadersSchema,
  })
  .transform(({ name, address, token, extraHeaders }): ServerDraft => ({
    name,
    credentials: { origin: address, token, extraHeaders },
  }));

export type ServerFormValues = z.input<typeof serverFormSchema>;
