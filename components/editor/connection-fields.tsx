import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ServerFormValues } from '@/domain/server-form/server-form';
import { getSecretsForAddress, isStoredOrigin } from '@/domain/server-form/stored-secrets';
import type { Credentials } from '@/types/server';

import { FormField } from './form-field';
import { TokenHelp } from './token-help';

type ConnectionFieldsProps = {
  storedCredentials?: Credentials;
};

export function ConnectionFields({ storedCredentials }: ConnectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clearErrors, control, getValues, setValue } = useFormContext<ServerFormValues>();
  const [address, token] = useWatch({ control, name: ['address', 'token'] });
  const isTokenCleared =
    storedCredentials !== undefined && token === '' && !isStoredOrigin(address, storedCredentials);

  function updateSecrets(nextAddress: string): void {
    if (!storedCredentials) return;
    const secrets = getSecretsForAddress(getValues(), nextAddress, storedCredentials);
    clearErrors(['token', 'extraHeaders']);
    setValue('token', secrets.token);
    secrets.extraHeaders.forEach(({ value }, index) => {
      setValue(`extraHeaders.${index}.value`, value);
    });
  }

  return (
    <>
      <FormField
        name="name"
        nextName="address"
        icon="pricetag-outline"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCapitalize="sentences"
      />
      <FormField
        name="address"
        nextName="token"
        icon="globe-outline"
        label={t('editor.address')}
        placeholder={t('editor.addressPlaceholder')}
        inputMode="url"
        onChangeText={updateSecrets}
      />
      <View>
        <FormField
          name="token"
          icon="key-outline"
          label={t('editor.token')}
          placeholder={t('editor.tokenPlaceholder')}
          hint={isTokenCleared ? t('editor.addressChanged') : undefined}
          maskLabels={{ show: t('editor.showToken'), hide: t('editor.hideToken') }}
          keyboardType="ascii-capable"
        />
        <TokenHelp />
      </View>
    </>
  );
}
