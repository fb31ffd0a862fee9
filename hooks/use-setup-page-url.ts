import { useWatch } from 'react-hook-form';

import { parseServerAddress } from '@/domain/server-form/server-address';
import type { ServerFormValues } from '@/domain/server-form/server-form';
import { buildApiSettingsPageUrl, buildTokensPageUrl } from '@/services/coolify/coolify-pages';

const URL_BUILDERS = { tokens: buildTokensPageUrl, apiSettings: buildApiSettingsPageUrl };

export type SetupPage = keyof typeof URL_BUILDERS;

/** A page of the Coolify at the editor's address. Null while that address is not valid. */
export function useSetupPageUrl(page: SetupPage): string | null {
  const result = parseServerAddress(useWatch<ServerFormValues, 'address'>({ name: 'address' }));
  return 'origin' in result ? URL_BUILDERS[page](result.origin) : null;
}
