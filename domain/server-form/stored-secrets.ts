import type { Credentials } from '@/types/server';

import { listSecrets } from '../credentials';
import { parseServerAddress } from './server-address';
import type { ServerFormValues } from './server-form';

type SecretFields = Pick<ServerFormValues, 'token' | 'extraHeaders'>;

export function isStoredOrigin(address: string, stored: Credentials): boolean {
  const result = parseServerAddress(address);
  return 'origin' in result && result.origin === stored.origin;
}

function clearStoredSecrets(fields: SecretFields, stored: Credentials): SecretFields {
  const secrets = listSecrets(stored);
  const clearSecret = (text: string): string =>
    secrets.some((secret) => text.includes(secret)) ? '' : text;
  return {
    token: clearSecret(fields.token),
    extraHeaders: fields.extraHeaders.map(({ name, value }) => ({
      name,
      value: clearSecret(value),
    })),
  };
}

function restoreStoredSecrets(fields: SecretFields, stored: Credentials): SecretFields {
  const storedValues = new Map(stored.extraHeaders.map(({ name, value }) => [name, value]));
  return {
    token: fields.token || stored.token,
    extraHeaders: fields.extraHeaders.map(({ name, value }) => ({
      name,
      value: value || (storedValues.get(name) ?? ''),
    })),
  };
}

/**
 * Returns the secret fields for a change from `values.address` to `nextAddress`. Stored secrets
 * are cleared when the address leaves their origin, and restored when it returns. What the user
 * enters in between stays, even if it is the same token.
 */
export function getSecretsForAddress(
  values: ServerFormValues,
  nextAddress: string,
  stored: Credentials,
): SecretFields {
  const wasStoredOrigin = isStoredOrigin(values.address, stored);
  if (wasStoredOrigin === isStoredOrigin(nextAddress, stored)) {
    return { token: values.token, extraHeaders: values.extraHeaders };
  }
  return wasStoredOrigin
    ? clearStoredSecrets(values, stored)
    : restoreStoredSecrets(values, stored);
}
