import { decodeStoredValue, encodeStoredValue } from '@/store/stored-format';
import type { SecretStore } from '@/types/adapters/storage';
import { type Credentials, credentialsSchema, type Server } from '@/types/server';
import { ServerError } from '@/types/server-error';

/** Each method rejects with `keychainUnavailable` when secure storage fails. */
export interface CredentialsService {
  /** Null when this device has no token for the server's current address. */
  getCredentials(server: Server): Promise<Credentials | null>;
  saveCredentials(serverId: string, credentials: Credentials): Promise<void>;
  deleteCredentials(serverId: string): Promise<void>;
}

function getSecretKey(serverId: string): string {
  return `token.${serverId}`;
}

function throwKeychainError(): never {
  throw new ServerError({ kind: 'keychainUnavailable' });
}

export function createCredentialsService(secretStore: SecretStore): CredentialsService {
  return {
    async getCredentials({ id, baseUrl }) {
      const text = await secretStore.getSecret(getSecretKey(id)).catch(throwKeychainError);
      if (text === null) return null;
      const decoded = decodeStoredValue(text, credentialsSchema);
      // A synced record can change the address. The token must not follow it there.
      return decoded.status === 'valid' && decoded.data.origin === baseUrl ? decoded.data : null;
    },
    saveCredentials: (serverId, credentials) =>
      secretStore
        .setSecret(getSecretKey(serverId), encodeStoredValue(credentials))
        .catch(throwKeychainError),
    deleteCredentials: (serverId) =>
      secretStore.deleteSecret(getSecretKey(serverId)).catch(throwKeychainError),
  };
}
