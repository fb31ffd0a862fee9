import { type ReactElement, type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { FormScrollView, ScrollTarget } from '@/components/ui/form-scroll-view';
import { describeProblem } from '@/domain/text/problem-text';
import { useConnectionTest } from '@/hooks/use-connection-test';
import { useSaveServer } from '@/hooks/use-save-server';
import { useServerForm } from '@/hooks/use-server-form';
import type { Credentials, Server } from '@/types/server';

import { ConnectionFields } from './connection-fields';
import { DiscardGuard } from './discard-guard';
import { EditorFooter } from './editor-footer';
import { ExtraHeaders } from './extra-headers';
import { TestResult } from './test-result';

type EditorFormProps = {
  /** Absent for a new server. */
  server?: Server;
  /** Absent when this device has no token for `server`. */
  storedCredentials?: Credentials;
  /** Shown after the fields. */
  children?: ReactNode;
};

export function EditorForm({ server, storedCredentials, children }: EditorFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useServerForm(server, storedCredentials);
  const { isDirty, isSubmitting } = form.formState;
  const { testState, startTest, discardResult } = useConnectionTest(form);
  const { isSaved, saveProblem, saveDraft } = useSaveServer(server?.id);
  // The section never closes again, so no header can have an error out of sight.
  const [areHeadersOpen, setAreHeadersOpen] = useState(
    Boolean(storedCredentials?.extraHeaders.length),
  );

  function replaceResultWithHeaders(): void {
    discardResult();
    setAreHeadersOpen(true);
  }

  return (
    <FormProvider {...form}>
      <FormScrollView>
        {server && !storedCredentials && (
          <Banner icon="key-outline" {...describeProblem({ kind: 'tokenMissing' }, t)} />
        )}
        <ConnectionFields storedCredentials={storedCredentials} />
        {saveProblem && (
          <ScrollTarget>
            <Banner icon="warning-outline" {...describeProblem(saveProblem, t)} />
          </ScrollTarget>
        )}
        {testState && <TestResult state={testState} onOpenHeaders={replaceResultWithHeaders} />}
        {areHeadersOpen ? (
          <ExtraHeaders />
        ) : (
          <Card>
            <DisclosureRow
              title={t('editor.headers.title')}
              value={t('editor.headers.none')}
              onPress={() => setAreHeadersOpen(true)}
            />
          </Card>
        )}
        {children}
      </FormScrollView>
      <EditorFooter
        isTesting={testState?.status === 'testing'}
        isSaving={isSubmitting}
        onTest={startTest}
        onSave={() => form.handleSubmit(saveDraft)()}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </FormProvider>
  );
}
