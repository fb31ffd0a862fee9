import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { serverFormSchema, type ServerFormValues } from '@/domain/server-form/server-form';
import type { Credentials, Server, ServerDraft } from '@/types/server';

export type ServerForm = UseFormReturn<ServerFormValues, unknown, ServerDraft>;

/** Empty for a new server. Later changes of the arguments do not overwrite typed text. */
export function useServerForm(server?: Server, storedCredentials?: Credentials): ServerForm {
  return useForm({
    resolver: zodResolver(serverFormSchema),
    // A half-typed address is always invalid, so typing clears an error and reports none.
    reValidateMode: 'onSubmit',
    defaultValues: {
      name: server?.name ?? '',
      address: server?.baseUrl ?? '',
      token: storedCredentials?.token ?? '',
      extraHeaders: storedCredentials?.extraHeaders ?? [],
    },
  });
}
