import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorForm } from '@/components/editor/editor-form';
import { SavedServerEditor } from '@/components/editor/saved-server-editor';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { RootScreenProps } from '@/types/navigation';

export function ServerEditorScreen({ route }: RootScreenProps<'ServerEditor'>): ReactElement {
  const { t } = useTranslation();
  const serverId = route.params?.serverId;
  return (
    <Screen hasDemoBanner={false}>
      <ScreenHeader title={t(serverId ? 'common.editServer' : 'servers.add')} />
      {serverId ? <SavedServerEditor key={serverId} serverId={serverId} /> : <EditorForm />}
    </Screen>
  );
}
