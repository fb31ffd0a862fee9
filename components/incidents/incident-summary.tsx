import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AgeText } from '@/components/status/time-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { describePreview } from '@/domain/text/resource-text';
import { useDistinctName } from '@/hooks/use-resources';
import { useIsTextLarge } from '@/hooks/use-window-layout';
import type { IncidentGroup } from '@/types/incident';
import { joinLabels } from '@/utils/join-labels';

type IncidentSummaryProps = {
  group: IncidentGroup;
  serverName?: string;
};

/** What failed, when, and the line that caused it. Without a cause it shows the commit message. */
export function IncidentSummary({ group, serverName }: IncidentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { serverId, deployment, state, cause } = group.newest;
  const name = useDistinctName({ serverId, resourceUuid: deployment.appUuid }) ?? '';
  const isTextLarge = useIsTextLarge();
  const isOpen = state === 'open';
  const failureCount = group.incidentIds.length;
  const context = joinLabels(
    !isOpen && t('incidents.sinceFixed'),
    serverName,
    describePreview(deployment, t),
    failureCount > 1 && t('incidents.failureCount', { count: failureCount }),
    cause === null && deployment.message,
  );
  const failedAt = deployment.finishedAt ?? deployment.startedAt;
  const age = <AgeText serverId={serverId} timestamp={failedAt} style={styles.age} />;

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Icon
          name={isOpen ? 'alert-circle' : 'checkmark-circle-outline'}
          size={21}
          color={isOpen ? 'danger' : 'textSecondary'}
        />
        <View style={styles.titles}>
          <AppText variant="rowTitle" numberOfLines={5}>
            {isOpen ? t(`incidents.failed.${deployment.kind}`, { name }) : name}
          </AppText>
          {context !== '' && (
            <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
              {context}
            </AppText>
          )}
          {isTextLarge && age}
        </View>
        {!isTextLarge && age}
      </View>
      {cause !== null && (
        <AppText variant="code" color={isOpen ? 'text' : 'textSecondary'} numberOfLines={4}>
          {cause}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, padding: SPACING.rowInset, paddingBottom: 10 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  titles: { flex: 1 },
  age: { paddingTop: SPACING.xxs },
});
