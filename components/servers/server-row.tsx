import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { countByUrgency } from '@/domain/resources/urgency';
import { describeProblem } from '@/domain/text/problem-text';
import { useResources } from '@/hooks/use-resources';
import { useServerStatus } from '@/hooks/use-servers';
import type { Server } from '@/types/server';
import { joinLabels } from '@/utils/join-labels';

import { ServerDot } from './server-dot';

type ServerRowProps = {
  server: Server;
  isActive: boolean;
  onSelect: () => void;
  /** Absent for a demo server. */
  onEdit?: () => void;
};

function useStatusText(serverId: string): string {
  const { t } = useTranslation();
  const { problem, hasSnapshot, isCurrent } = useServerStatus(serverId);
  const { failing, deploying } = countByUrgency(useResources(serverId));
  if (problem) return describeProblem(problem, t).title;
  if (!hasSnapshot) return t('servers.notChecked');
  if (failing + deploying === 0) {
    return t(isCurrent ? 'status.headline.quiet' : 'status.headline.outdated');
  }
  return joinLabels(
    failing > 0 && t('status.count.failing', { count: failing }),
    deploying > 0 && t('status.count.deploying', { count: deploying }),
  );
}

export function ServerRow({ server, isActive, onSelect, onEdit }: ServerRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      role="radio"
      aria-checked={isActive}
      title={server.name}
      titleVariant="rowTitle"
      subtitle={useStatusText(server.id)}
      leading={<ServerDot serverId={server.id} />}
      trailing={isActive && <Icon name="checkmark" />}
      accessory={
        onEdit && (
          <IconButton
            variant="plain"
            icon="create-outline"
            color="textSecondary"
            label={t('servers.editLabel', { name: server.name })}
            onPress={onEdit}
          />
        )
      }
      onPress={onSelect}
    />
  );
}
