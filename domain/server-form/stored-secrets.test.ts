import { getSecretsForAddress } from './stored-secrets';

const STORED = {
  origin: 'https://coolify.test',
  token: '1|stored',
  extraHeaders: [{ name: 'X-Key', value: 'stored-value' }],
};
const STORED_SECRETS = { token: STORED.token, extraHeaders: STORED.extraHeaders };
const CLEARED_SECRETS = { token: '', extraHeaders: [{ name: 'X-Key', value: '' }] };
const NEW_SECRETS = { token: '2|new', extraHeaders: [{ name: 'X-Key', value: 'new-value' }] };
const OTHER_ORIGIN = 'https://other.test';

function changeAddress(secrets, address: string, nextAddress: string) {
  return getSecretsForAddress({ name: 'Production', address, ...secrets }, nextAddress, STORED);
}

describe('getSecretsForAddress', () => {
  it.each([OTHER_ORIGIN, 'https://coolify.test:8443', 'https://coolify.test.other.test', ''])(
    'clears the stored secrets for "%s"',
    (nextAddress) => {
      expect(changeAddress(STORED_SECRETS, STORED.origin, nextAddress)).toEqual(CLEARED_SECRETS);
    },
  );

  it('keeps the stored secrets for another spelling of their origin', () => {
    const secrets = changeAddress(STORED_SECRETS, STORED.origin, 'HTTPS://Coolify.test/api/v1');

    expect(secrets).toEqual(STORED_SECRETS);
  });

  it('clears a stored token that has text around it', () => {
    const paddedSecrets = { token: `${STORED.token} `, extraHeaders: [] };

    expect(changeAddress(paddedSecrets, STORED.origin, OTHER_ORIGIN).token).toBe('');
  });

  it('keeps secrets that were entered before the address changed', () => {
    expect(changeAddress(NEW_SECRETS, STORED.origin, OTHER_ORIGIN)).toEqual(NEW_SECRETS);
  });

  it('keeps the same secrets when they were entered again for the new address', () => {
    const secrets = changeAddress(STORED_SECRETS, OTHER_ORIGIN, `${OTHER_ORIGIN}:8443`);

    expect(secrets).toEqual(STORED_SECRETS);
  });

  it('restores cleared secrets when the address returns to their origin', () => {
    expect(changeAddress(CLEARED_SECRETS, OTHER_ORIGIN, STORED.origin)).toEqual(STORED_SECRETS);
  });

  it('does not overwrite new secrets when the address returns to the stored origin', () => {
    expect(changeAddress(NEW_SECRETS, OTHER_ORIGIN, STORED.origin)).toEqual(NEW_SECRETS);
  });
});
