import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommitText } from '@/components/detail/commit-text';
import { AgeText } from '@/components/status/time-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { MINUTE_MS } from '@/constants/time';
import { describePreview } from '@/domain/text/resource-text';
import { useOpenIncidentLog } from '@/hooks/use-open-incident-log';
import { useDistinctName } from '@/hooks/use-resources';
import type { Incident } from '@/types/incident';
import { formatAge } from '@/utils/format-time';
import { joinLabels } from '@/utils/join-labels';
import { getAgeMs } from '@/utils/timestamp';

type EarlierIncidentRowProps = {
  incident: Incident;
  serverName?: string;
};

function describeClosure({ resolvedAt, deployment }: Incident, t: TFunction): string {
  if (resolvedAt === null) return t('incidents.dismissed');
  const repairMs = getAgeMs(deployment.finishedAt ?? deployment.startedAt, Date.parse(resolvedAt));
  if (repairMs < MINUTE_MS) return t('incidents.fixed');
  return t('incidents.fixedAfter', { duration: formatAge(repairMs, t) });
}

export function EarlierIncidentRow({
  incident,
  serverName,
}: EarlierIncidentRowProps): ReactElement {
  const { t } = useTranslation();
  const { serverId, deployment, resolvedAt } = incident;
  const name = useDistinctName({ serverId, resourceUuid: deployment.appUuid }) ?? '';
  const icon = resolvedAt === null ? 'archive-outline' : 'checkmark-circle-outline';

  return (
    <ListRow
      hasChevron
      title={name}
      leading={<Icon name={icon} color="textSecondary" />}
      subtitle={
        <>
          <CommitText commit={deployment.commit} />
          {joinLabels(serverName, describePreview(deployment, t), describeClosure(incident, t))}
        </>
      }
      value={
        <AgeText serverId={serverId} timestamp={deployment.finishedAt ?? deployment.startedAt} />
      }
      onPress={useOpenIncidentLog(incident)}
    />
  );
}
