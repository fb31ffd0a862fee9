import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { describeProblem } from '@/domain/text/problem-text';
import { useAppState } from '@/hooks/use-app-state';
import { useDeleteServer } from '@/hooks/use-delete-server';
import { useStoredCredentials } from '@/hooks/use-stored-credentials';
import type { Server } from '@/types/server';

import { DeleteServerButton } from './delete-server-button';
import { EditorForm } from './editor-form';

type StoredCredentialsFormProps = {
  server: Server;
  onDelete: () => void;
};

function StoredCredentialsForm({
  server,
  onDelete,
}: StoredCredentialsFormProps): ReactElement | null {
  const { t } = useTranslation();
  const stored = useStoredCredentials(server);
  if (stored.status === 'loading') return null;

  // A form without the stored headers would erase them on Save, so none is shown.
  if (stored.status === 'failed') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          action={{ label: t('common.retry'), onPress: stored.retry }}
          {...describeProblem(stored.problem, t)}
        />
      </ScreenScrollView>
    );
  }
  return (
    <EditorForm server={stored.server} storedCredentials={stored.credentials}>
      <DeleteServerButton serverName={server.name} onDelete={onDelete} />
    </EditorForm>
  );
}

type SavedServerEditorProps = {
  serverId: string;
};

export function SavedServerEditor({ serverId }: SavedServerEditorProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const server = useAppState(({ savedServers }) => savedServers.find(({ id }) => id === serverId));
  const { isDeleting, deleteServer } = useDeleteServer();

  if (server) {
    return <StoredCredentialsForm server={server} onDelete={() => deleteServer(serverId)} />;
  }
  if (isDeleting) return null;
  return (
    <ScreenScrollView>
      <EmptyState
        icon="trash-outline"
        title={t('editor.deleted.title')}
        message={t('editor.deleted.message')}
        action={{ label: t('editor.deleted.action'), onPress: navigation.goBack }}
      />
    </ScreenScrollView>
  );
}
